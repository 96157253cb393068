import type { Connectivity, Device, KeyValueStore } from '../../../src/services/device';
import { DatePicker } from './DatePicker';
import { createLocator } from './locator';
import { createNotifier } from './notifier';
import type { Phone } from './phones';
import { createPhotoPicker } from './photos';
import { createSharing } from './sharing';

function createStore(prefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

/** The browser's stand-ins for a phone's hardware. */
export function createDevice(phone: Phone, connectivity: Connectivity): Device {
  return {
    calendar: {
      async add({ startsAt, endsAt, ...event }) {
        const { calendar, promptAnswer } = phone.read();
        if (promptAnswer === 'denied') return 'denied';

        const times = { startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
        phone.update({ calendar: [...calendar, { ...event, ...times }] });
        return 'saved';
      },
    },
    connectivity,
    crashReports: { capture: error => console.error(error) },
    DatePicker,
    haptics: { tick() {}, success() {} },
    location: createLocator(phone),
    notifier: createNotifier(phone),
    photos: createPhotoPicker(phone),
    secureStore: createStore(`${phone.name}/keychain/`),
    sharing: createSharing(phone),
    storage: createStore(`${phone.name}/storage/`),
    openSettings: async () => phone.update({ settingsOpened: phone.read().settingsOpened + 1 }),
    randomId: () => crypto.randomUUID(),
  };
}
