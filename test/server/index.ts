export { offset } from '../../dev/town';
export * from './client';
export * from './people';
export * from './socket';
export * from './testServer';
