import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { startBackgroundPoll } from '../../src/native/backgroundPoll';
import { createDevice } from '../../src/native/createDevice';
import { createServices, type Services } from '../../src/services';
import { createLocalPushGateway } from './localPushGateway';
import { createSettableLocator } from './settableLocator';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';
const real = createServices({ apiUrl, device: createDevice({ apiUrl }) });

const services: Services = {
  ...real,
  location: createSettableLocator(real.location),
  push: createLocalPushGateway(real.push),
};

void startBackgroundPoll(() => services.push.poll());

registerRootComponent(function Liftkin() {
  return <App services={services} />;
});
