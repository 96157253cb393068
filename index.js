import { registerRootComponent } from 'expo';
import { App } from './App';
import { startBackgroundPoll } from './src/native/backgroundPoll';
import { createDevice } from './src/native/createDevice';
import { createServices } from './src/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const device = createDevice({ apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });
const services = createServices({ apiUrl, device });

startBackgroundPoll(() => services.push.poll()).catch(device.crashReports.capture);

registerRootComponent(function Liftkin() {
  return <App services={services} />;
});
