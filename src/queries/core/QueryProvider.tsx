import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { useForeground, useOnline } from '../../context';
import type { KeyValueStore } from '../../services/device';
import { createQueryClient } from './client';
import { persistenceIn } from './persistence';

interface Props {
  storage: KeyValueStore;
  children: ReactNode;
}

export function QueryProvider({ storage, children }: Props) {
  const [client] = useState(createQueryClient);
  const [persistence] = useState(() => persistenceIn(storage));
  const online = useOnline();
  const foreground = useForeground();

  useEffect(() => onlineManager.setOnline(online), [online]);
  useEffect(() => focusManager.setFocused(foreground), [foreground]);

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistence}>
      {children}
    </PersistQueryClientProvider>
  );
}
