import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Services } from '../services';
import type { Signal } from '../services/signal';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('Services are available only inside <App>.');

  return services;
}

export function useSignal<Value>({ subscribe, get }: Signal<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

/** Whether the phone is online and our server answers. */
export function useOnline(): boolean {
  return useSignal(useServices().online);
}
