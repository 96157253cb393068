import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';
import type { Device } from '../services/device';
import { AndroidDatePicker } from './AndroidDatePicker';
import { calendar } from './calendar';
import { createConnectivity } from './connectivity';
import { createCrashReports } from './crashReports';
import { haptics } from './haptics';
import { IosDatePicker } from './IosDatePicker';
import { createLocator } from './locator';
import { createNotifier } from './notifier';
import { photos } from './photos';
import { createSecureStore } from './secureStore';
import { sharing } from './sharing';

interface Settings {
  apiUrl: string;
  sentryDsn?: string;
}

export function createDevice({ apiUrl, sentryDsn }: Settings): Device {
  // First, so that a failure in any other adapter is reported.
  const crashReports = createCrashReports(sentryDsn);

  return {
    calendar,
    connectivity: createConnectivity(apiUrl),
    crashReports,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    haptics,
    location: createLocator(),
    notifier: createNotifier(),
    photos,
    secureStore: createSecureStore(),
    sharing,
    storage: AsyncStorage,
    openSettings: () => Linking.openSettings(),
    randomId: randomUUID,
  };
}
