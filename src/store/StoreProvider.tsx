import { createContext, useContext, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { useServices } from '../context';
import type { KeyValueStore } from '../services/device';
import { createStore } from './createStore';

const FlushContext = createContext(async () => {});

/** Gives a function that resolves once the store is on disk, or fails with a message to show. */
export function useFlushStore() {
  return useContext(FlushContext);
}

interface Props {
  storage: KeyValueStore;
  children: ReactNode;
}

export function StoreProvider({ storage, children }: Props) {
  const { crashReports } = useServices();
  const [{ store, persistor, flush }] = useState(() => createStore(storage, crashReports));

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <FlushContext value={flush}>{children}</FlushContext>
      </PersistGate>
    </Provider>
  );
}
