export { acknowledgeWarnings } from './lifecycle';
export { removePhoto, setPhoto } from './photos';
export { setArea } from './presence';
export { getMe, updateMe } from './profile';
