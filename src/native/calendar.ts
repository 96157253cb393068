import { Platform } from 'react-native';
import { presentEventCreatingDialog } from 'react-native-add-calendar-event';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import type { Calendar } from '../services/device';

async function requestAccess() {
  // On Android the library reads the calendar to learn of a save, and crashes if it may not.
  const needed =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.CALENDARS_WRITE_ONLY]
      : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR];
  const results = await requestMultiple(needed);

  return needed.every(permission => results[permission] === RESULTS.GRANTED);
}

export const calendar: Calendar = {
  async add({ title, location, startsAt, endsAt }) {
    if (!(await requestAccess())) return 'denied';

    const { action } = await presentEventCreatingDialog({
      title,
      location,
      startDate: startsAt.toISOString(),
      endDate: endsAt.toISOString(),
    });

    return action === 'SAVED' ? 'saved' : 'cancelled';
  },
};
