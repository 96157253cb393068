import type { RefusalBody, Tokens } from '@liftkin/domain';
import { hasCode } from './ApiError';
import type { Device, KeyValueStore } from './device';
import type { Transport } from './http';
import { storageUntil } from './memberStorage';

/** Why a sign-in ended, for the Welcome screen to show. */
export type Farewell = Pick<RefusalBody, 'code' | 'message'>;

/** One member's stay on this phone. Whatever it started can't touch the next member's. */
export interface SignIn {
  id: string;
  ended: AbortSignal;
  storage: KeyValueStore;
  accessToken(): string;
  /** Resolves once there is a newer token than the refused one. Rethrows any other failure. */
  recover(error: unknown, refusedToken: string): Promise<void>;
  /** Rethrows the failure, ending the sign-in first if the server no longer accepts it. */
  giveUp(error: unknown): Promise<never>;
  end(farewell?: Farewell): Promise<void>;
}

interface Options {
  tokens: Tokens;
  device: Device;
  transport: Transport;
  onRenewed(tokens: Tokens): Promise<void>;
  onEnded(farewell?: Farewell): Promise<void>;
}

export function createSignIn({ tokens, device, transport, onRenewed, onEnded }: Options): SignIn {
  const life = new AbortController();
  let renewal: Promise<void> | undefined;

  async function end(farewell?: Farewell) {
    if (life.signal.aborted) return;

    life.abort();
    await onEnded(farewell);
  }

  async function giveUp(error: unknown): Promise<never> {
    if (hasCode(error, 'signed_out', 'suspended')) await end(error);

    throw error;
  }

  async function renew() {
    const renewed = await transport.send('refreshTokens', { refreshToken: tokens.refreshToken });
    if (life.signal.aborted) return;

    await onRenewed(renewed);
    tokens = renewed;
  }

  async function recover(error: unknown, refusedToken: string) {
    if (life.signal.aborted || !hasCode(error, 'signed_out')) return giveUp(error);
    if (refusedToken !== tokens.accessToken) return;

    renewal ??= renew()
      .catch(giveUp)
      .finally(() => (renewal = undefined));

    await renewal;
  }

  return {
    id: device.randomId(),
    ended: life.signal,
    storage: storageUntil(life.signal, device.storage),
    accessToken: () => tokens.accessToken,
    recover,
    giveUp,
    end,
  };
}
