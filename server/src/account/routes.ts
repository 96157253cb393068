export { deleteMe } from './deletion';
export { exportMyData } from './export';
export { getSupport } from './support';
