import type { KeyValueStore } from './device';

/** Everything that the phone stores about a member. Signing out erases these. */
export const MEMBER_KEYS = {
  cache: 'member.cache',
  inbox: 'member.inbox',
  reminders: 'member.reminders',
  store: 'member.store',
} as const;

export const noStorage: KeyValueStore = {
  getItem: async () => null,
  setItem: async () => {},
  removeItem: async () => {},
};

/** Storage that goes dead as the sign-in ends, so that a late write leaves nothing behind. */
export function storageUntil(ended: AbortSignal, storage: KeyValueStore): KeyValueStore {
  const current = () => (ended.aborted ? noStorage : storage);

  return {
    getItem: key => current().getItem(key),
    setItem: (key, value) => current().setItem(key, value),
    removeItem: key => current().removeItem(key),
  };
}
