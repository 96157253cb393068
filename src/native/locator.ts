import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { FixResult, Locator, Precision } from '../services/device';
import { androidLocationAccess, iosLocationAccess } from './locationAccess';
import { createTurns } from './turns';

interface Attempt {
  enableHighAccuracy: boolean;
  maximumAge: number;
}

type Reading = GeolocationResponse | null;

const TIMEOUT_MS = 8000;

/** With only an approximate grant, a phone works out a new position a few times an hour. */
const MAXIMUM_AGE_MS: Record<Precision, number> = { precise: 30_000, approximate: 20 * 60_000 };

function isFresh({ timestamp }: GeolocationResponse, { maximumAge }: Attempt) {
  return Date.now() - timestamp <= maximumAge;
}

function currentReading(attempt: Attempt) {
  return new Promise<Reading>(resolve => {
    Geolocation.getCurrentPosition(resolve, () => resolve(null), {
      ...attempt,
      timeout: TIMEOUT_MS,
    });
  });
}

function nextFreshReading(attempt: Attempt) {
  return new Promise<Reading>(resolve => {
    const timer = setTimeout(() => finish(null), TIMEOUT_MS);
    const watch = Geolocation.watchPosition(
      reading => {
        if (isFresh(reading, attempt)) finish(reading);
      },
      () => finish(null),
      { ...attempt, distanceFilter: 0 },
    );

    function finish(reading: Reading) {
      clearTimeout(timer);
      Geolocation.clearWatch(watch);
      resolve(reading);
    }
  });
}

/** iOS may answer with its last known position, however old, whatever `maximumAge` says. */
async function freshReading(attempt: Attempt) {
  const reading = await currentReading(attempt);

  return reading && !isFresh(reading, attempt) ? nextFreshReading(attempt) : reading;
}

async function takeFix(wanted: Precision, granted: Precision): Promise<FixResult> {
  const maximumAge = MAXIMUM_AGE_MS[granted];
  const trySatellites = wanted === 'precise' && granted === 'precise';

  // Satellites often cannot be heard inside a gym, where Wi-Fi and masts still can.
  const precise = trySatellites && (await freshReading({ enableHighAccuracy: true, maximumAge }));
  const reading = precise || (await freshReading({ enableHighAccuracy: false, maximumAge }));
  if (!reading) return { status: 'no_fix' };

  const { latitude, longitude, accuracy } = reading.coords;
  return { status: 'found', fix: { lat: latitude, lng: longitude, accuracyM: accuracy } };
}

export function createLocator(): Locator {
  const access = Platform.OS === 'ios' ? iosLocationAccess : androidLocationAccess;
  // Android answers a second permission request with a refusal while the first is on screen.
  const inTurn = createTurns();

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    permission: access.permission,
    locate: wanted =>
      inTurn(async () => {
        const granted = await access.request(wanted);

        return granted === 'denied' ? { status: 'denied' } : takeFix(wanted, granted);
      }),
  };
}
