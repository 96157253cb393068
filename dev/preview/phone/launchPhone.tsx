import { App } from '../../../App';
import { createServices } from '../../../src/services';
import { createDevice } from './createDevice';
import { joinNetwork, type Network } from './network';
import { NoticeBanner } from './NoticeBanner';
import type { Phone } from './phones';

declare global {
  interface Window {
    /** The handle that browser tests hold the phone by. */
    phone: Phone & { network: Network };
  }
}

/** Starts the app in this page as it would start on that phone, and returns its root component. */
export async function launchPhone(phone: Phone) {
  const network = await joinNetwork(phone);
  const services = createServices({ apiUrl: network.apiUrl, device: createDevice(phone, network) });

  async function takeSignIn() {
    const { signInWith } = phone.read();
    if (!signInWith) return;

    phone.update({ signInWith: null });
    await services.credentials.begin(signInWith);
  }

  await takeSignIn();
  phone.subscribe(takeSignIn);
  window.phone = { ...phone, network };

  return function PhoneScreen() {
    return (
      <>
        <App services={services} />
        <NoticeBanner phone={phone} />
      </>
    );
  };
}
