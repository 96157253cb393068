export { ApiError, hasCode, isOutage } from './ApiError';
export { createServices, type Services } from './createServices';
