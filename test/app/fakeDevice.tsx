import { View } from 'react-native';
import { createSignal } from '../../src/services/signal';
import { anId } from './builders';

function createMemoryStore() {
  const items = new Map();

  return {
    items,
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => items.set(key, value)),
    removeItem: jest.fn(async key => items.delete(key)),
  };
}

/** Pick with `fireEvent(screen.getByTestId('date-picker'), 'pick', date)`. */
function DatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

const resolving = value => jest.fn(async () => value);

/** A phone that grants everything. Each of its functions is a mock that a test can change. */
export function createFakeDevice() {
  const online = createSignal(true);
  const tapListeners = new Set();

  return {
    calendar: { add: resolving('saved') },
    connectivity: {
      set: online.set,
      watch(listener) {
        listener(online.get());

        return online.subscribe(listener);
      },
    },
    crashReports: { capture: jest.fn() },
    DatePicker,
    haptics: { tick: jest.fn(), success: jest.fn() },
    location: {
      permission: resolving('granted'),
      locate: resolving({ status: 'found', fix: { lat: 52.52, lng: 13.405, accuracyM: 15 } }),
    },
    notifier: {
      permission: resolving('granted'),
      requestPermission: resolving('granted'),
      show: resolving(),
      setReminders: resolving(),
      clear: resolving(),
      launchLink: resolving(null),
      tap: link => tapListeners.forEach(listener => listener(link)),
      onOpen(listener) {
        tapListeners.add(listener);

        return () => tapListeners.delete(listener);
      },
    },
    photos: { pick: resolving({ status: 'cancelled' }) },
    secureStore: createMemoryStore(),
    sharing: { copy: resolving(), shareText: resolving(), shareJson: resolving() },
    storage: createMemoryStore(),
    openSettings: resolving(),
    randomId: anId,
  };
}
