import type { Tokens } from '@liftkin/domain';
import type { Device } from './device';
import type { Transport } from './http';
import { MEMBER_KEYS } from './memberStorage';
import { createSignal, type Signal } from './signal';
import { createSignIn, type Farewell, type SignIn } from './signIn';

const TOKENS_KEY = 'tokens';

interface Standing {
  /** False until the secure store has been read. */
  known: boolean;
  signIn?: SignIn;
  farewell?: Farewell;
}

/** Who is signed in on this phone. */
export interface Credentials extends Signal<Standing> {
  current(): Promise<SignIn | undefined>;
  begin(tokens: Tokens): Promise<void>;
  /** Forgets the member on this phone, without telling the server. */
  end(farewell?: Farewell): Promise<void>;
}

export function createCredentials(device: Device, transport: Transport): Credentials {
  const { crashReports, notifier, secureStore, storage } = device;
  const standing = createSignal<Standing>({ known: false });

  const save = (tokens: Tokens) =>
    secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens)).catch(crashReports.capture);

  async function eraseMember() {
    const erasures = [
      secureStore.removeItem(TOKENS_KEY),
      ...Object.values(MEMBER_KEYS).map(key => storage.removeItem(key)),
      notifier.clear(),
    ];

    await Promise.all(erasures.map(erasure => erasure.catch(crashReports.capture)));
  }

  function onEnded(farewell?: Farewell) {
    standing.set({ known: true, farewell });

    return eraseMember();
  }

  function adopt(tokens: Tokens) {
    const signIn = createSignIn({ tokens, device, transport, onRenewed: save, onEnded });

    standing.set({ known: true, signIn });
  }

  async function restore() {
    try {
      const saved = await secureStore.getItem(TOKENS_KEY);
      if (saved) return adopt(JSON.parse(saved));
    } catch (error) {
      crashReports.capture(error);
    }

    standing.set({ known: true });
  }

  const restored = restore();

  async function current() {
    await restored;

    return standing.get().signIn;
  }

  return {
    get: standing.get,
    subscribe: standing.subscribe,
    current,

    async begin(tokens) {
      const earlier = await current();

      // Even with nobody signed in, the app may have been killed halfway through a sign-out.
      await (earlier ? earlier.end() : eraseMember());
      await save(tokens);
      adopt(tokens);
    },

    async end(farewell) {
      const signIn = await current();

      await signIn?.end(farewell);
    },
  };
}
