import { SECOND } from '@liftkin/domain';
import type { FixResult, Locator, Precision } from '../../../src/services/device';
import { askPermission, type Phone } from './phones';

export function createLocator(phone: Phone): Locator {
  return {
    permission: async () => phone.read().locationPermission,

    async locate(precision) {
      const { position, accuracyM, locationRequests } = phone.read();
      phone.update({ locationRequests: [...locationRequests, precision] });

      if (askPermission(phone, 'locationPermission') === 'denied') return { status: 'denied' };
      if (position === 'no_fix') return { status: 'no_fix' };
      if (position === 'browser') return locateBrowser(precision);

      return { status: 'found', fix: { lat: position.lat, lng: position.lng, accuracyM } };
    },
  };
}

function locateBrowser(precision: Precision) {
  return new Promise<FixResult>(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ status: 'found', fix: { lat: latitude, lng: longitude, accuracyM: accuracy } }),
      error => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'no_fix' }),
      { enableHighAccuracy: precision === 'precise', timeout: 15 * SECOND },
    );
  });
}
