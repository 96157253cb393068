import type { Connectivity } from '../../../src/services/device';
import { createSignal } from '../../../src/services/signal';
import { setLine } from '../devServer';
import type { Phone } from './phones';
import type { PhoneState } from './state';

export interface Network extends Connectivity {
  apiUrl: string;
  /** Resolves once the line has followed the latest change. */
  settled(): Promise<void>;
}

/** Keeps the phone's line to the server in step with its state, so that offline is truly cut off. */
export async function joinNetwork(phone: Phone): Promise<Network> {
  const follow = (state: PhoneState) => setLine(phone.name, state.online && state.serverReachable);

  let known = phone.read();
  let settled = Promise.resolve();
  const online = createSignal(known.online);
  const apiUrl = await follow(known);

  phone.subscribe(() => {
    const state = phone.read();
    if (state.online === known.online && state.serverReachable === known.serverReachable) return;

    known = state;
    settled = settled.then(() => follow(state)).then(() => online.set(state.online), console.error);
  });

  return {
    apiUrl,
    settled: () => settled,

    watch(listener) {
      listener(online.get());
      return online.subscribe(() => listener(online.get()));
    },
  };
}
