import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../services/device';
import { createTurns } from './turns';

const INSTALLED_KEY = 'device.installed';

/** Readable by the background poll on a locked phone, and never copied to another one. */
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** The iOS keychain outlives the app, and would sign a new installation in as the last member. */
async function forgetEarlierInstallation() {
  if (await AsyncStorage.getItem(INSTALLED_KEY)) return;

  for (const service of await getAllGenericPasswordServices()) {
    await resetGenericPassword({ service });
  }
  await AsyncStorage.setItem(INSTALLED_KEY, 'true');
}

export function createSecureStore(): KeyValueStore {
  const inTurn = createTurns();

  function withKeychain<T>(task: () => Promise<T>) {
    return inTurn(() => forgetEarlierInstallation().then(task));
  }

  return {
    async getItem(service) {
      const entry = await withKeychain(() => getGenericPassword({ service }));

      return entry ? entry.password : null;
    },

    async setItem(service, value) {
      await withKeychain(() => setGenericPassword(service, value, { service, ...PROTECTION }));
    },

    async removeItem(service) {
      await withKeychain(() => resetGenericPassword({ service }));
    },
  };
}
