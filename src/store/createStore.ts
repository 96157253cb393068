import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { t } from '../i18n';
import type { CrashReports, KeyValueStore } from '../services/device';
import { MEMBER_KEYS } from '../services/memberStorage';
import { drafts } from './drafts';
import { filters } from './filters';
import { onboarding } from './onboarding';
import { outbox, unwritten } from './outbox';
import { prompts } from './prompts';

/** A slice may gain fields freely. Any other change of shape needs a new version and a migration. */
const VERSION = 1;

const reducer = combineSlices(drafts, filters, onboarding, outbox, prompts, unwritten);

export type RootState = ReturnType<typeof reducer>;

export function createStore(storage: KeyValueStore, crashReports: CrashReports) {
  let lastWrite = Promise.resolve();

  const persistence = {
    key: MEMBER_KEYS.store,
    keyPrefix: '',
    version: VERSION,
    blacklist: [unwritten.name],
    storage: {
      ...storage,
      setItem(key: string, value: string) {
        lastWrite = storage.setItem(key, value);

        return lastWrite.catch(crashReports.capture);
      },
    },
    stateReconciler: autoMergeLevel2,
    // Any other value gives up on a slow read, and overwrites the queue with an empty one.
    timeout: 0,
  };

  const store = configureStore({
    reducer: persistReducer<RootState>(persistence, reducer),
    middleware: defaults =>
      defaults({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], warnAfter: Infinity },
      }),
  });

  const persistor = persistStore(store);

  async function flush() {
    // This resolves even if the write failed.
    await persistor.flush();

    await lastWrite.catch(() => Promise.reject(new Error(t('shell.errors.storage'))));
  }

  return { store, persistor, flush };
}

export type AppStore = ReturnType<typeof createStore>['store'];
