import type { PushGateway } from '../../src/services/push';

/** Raises the inbox through notifee as a release does, but registers a token marked as fake. */
export function createLocalPushGateway(inbox: PushGateway): PushGateway {
  return { ...inbox, register: token => inbox.register(`fake-${token}`) };
}
