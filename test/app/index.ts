export * from './builders';
export { createFakeDevice } from './fakeDevice';
export { refusal } from './fakeServer';
export { renderApp, renderPart } from './renderApp';
