export { hasCode } from './ApiError';
export { createServices, type Services } from './createServices';
