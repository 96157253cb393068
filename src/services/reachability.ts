import { backoffMs } from './backoff';
import type { Connectivity } from './device';
import type { Transport } from './http';
import { createSignal, type Signal } from './signal';

/** True while the phone is online and our server answers. */
export interface Reachability extends Signal<boolean> {
  /** Asks the server whether it is there, and goes on asking until it is. */
  check(): void;
}

export function createReachability(connectivity: Connectivity, transport: Transport): Reachability {
  const online = createSignal(true);
  let phoneOnline = true;
  let probing = false;
  let failures = 0;
  let nextProbe: ReturnType<typeof setTimeout> | undefined;

  async function check() {
    if (probing || !phoneOnline) return;

    clearTimeout(nextProbe);
    probing = true;
    const healthy = await transport.isHealthy();
    probing = false;

    if (!phoneOnline) return;

    failures = healthy ? 0 : failures + 1;
    if (!healthy) nextProbe = setTimeout(check, backoffMs(failures));
    online.set(healthy);
  }

  connectivity.watch(connected => {
    if (connected === phoneOnline) return;

    clearTimeout(nextProbe);
    phoneOnline = connected;
    // A network is no proof that our server is back.
    if (connected) void check();
    else online.set(false);
  });

  return { get: online.get, subscribe: online.subscribe, check };
}
