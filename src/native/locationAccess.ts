import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Permission, Precision } from '../services/device';
import { deniedOrUnasked, rememberAnswer } from './refusals';

interface LocationAccess {
  permission(): Promise<Permission>;
  /** Asks for no more than is wanted, and gives the precision that the app then holds. */
  request(wanted: Precision): Promise<Precision | 'denied'>;
}

const { ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

/** Names a text under NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PURPOSE_KEY = 'nearby';

export const androidLocationAccess: LocationAccess = {
  async permission() {
    return (await check(COARSE)) === RESULTS.GRANTED ? 'granted' : deniedOrUnasked('location');
  },

  async request(wanted) {
    const results = await requestMultiple(wanted === 'precise' ? [COARSE, FINE] : [COARSE]);
    const granted = results[COARSE] === RESULTS.GRANTED;

    await rememberAnswer('location', granted);
    if (!granted) return 'denied';

    return (await check(FINE)) === RESULTS.GRANTED ? 'precise' : 'approximate';
  },
};

export const iosLocationAccess: LocationAccess = {
  async permission() {
    const status = await check(LOCATION_WHEN_IN_USE);
    if (status === RESULTS.GRANTED) return 'granted';

    // The library's "denied" means that iOS can still ask. A refusal is "blocked".
    return status === RESULTS.DENIED ? 'unasked' : 'denied';
  },

  async request(wanted) {
    if ((await request(LOCATION_WHEN_IN_USE)) !== RESULTS.GRANTED) return 'denied';

    // The request fails when iOS declines to show its prompt, which leaves the grant as it was.
    const accuracy = await (wanted === 'precise'
      ? requestLocationAccuracy({ purposeKey: PURPOSE_KEY }).catch(checkLocationAccuracy)
      : checkLocationAccuracy());

    return accuracy === 'full' ? 'precise' : 'approximate';
  },
};
