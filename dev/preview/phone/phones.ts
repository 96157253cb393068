import { useSyncExternalStore } from 'react';
import { FIRST_PHONE, NEW_PHONE, stateKey, type PhoneState } from './state';

export interface Phone {
  name: string;
  read(): PhoneState;
  update(change: Partial<PhoneState>): void;
  subscribe(listener: () => void): () => void;
}

/** The state lives in `localStorage`, through which a framed phone and the panel hear each other. */
function createPhone(name: string): Phone {
  const key = stateKey(name);
  const listeners = new Set<() => void>();
  const announce = () => listeners.forEach(listener => listener());
  let parsed = { json: '{}', state: NEW_PHONE };

  window.addEventListener('storage', event => {
    if (event.key === key) announce();
  });

  function read() {
    const json = localStorage.getItem(key) ?? '{}';
    if (json !== parsed.json) parsed = { json, state: { ...NEW_PHONE, ...JSON.parse(json) } };
    return parsed.state;
  }

  return {
    name,
    read,

    update(change) {
      localStorage.setItem(key, JSON.stringify({ ...read(), ...change }));
      announce();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const PHONES = [createPhone(FIRST_PHONE), createPhone('Phone 2')] as const;

export const usePhoneState = (phone: Phone) => useSyncExternalStore(phone.subscribe, phone.read);

/** As on a real phone, only the first request prompts. */
export function askPermission(phone: Phone, kind: 'locationPermission' | 'notificationPermission') {
  if (phone.read()[kind] === 'unasked') phone.update({ [kind]: phone.read().promptAnswer });

  return phone.read()[kind];
}
