import { Platform } from 'react-native';
import { presentEventCreatingDialog } from 'react-native-add-calendar-event';
import { PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { calendar } from '../calendar';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-add-calendar-event', () => ({ presentEventCreatingDialog: jest.fn() }));

const session = {
  title: 'Leg day',
  location: 'Northside Barbell',
  startsAt: new Date('2027-03-01T18:00:00+01:00'),
  endsAt: new Date('2027-03-01T19:00:00+01:00'),
};

it.each([
  ['SAVED', 'saved'],
  ['CANCELED', 'cancelled'],
  ['DELETED', 'cancelled'],
])('reports the editor’s %s as %s', async (action, expected) => {
  Platform.OS = 'ios';
  presentEventCreatingDialog.mockResolvedValue({ action });

  expect(await calendar.add(session)).toBe(expected);
  expect(requestMultiple).toHaveBeenCalledWith([PERMISSIONS.IOS.CALENDARS_WRITE_ONLY]);
  expect(presentEventCreatingDialog).toHaveBeenCalledWith({
    title: 'Leg day',
    location: 'Northside Barbell',
    startDate: '2027-03-01T17:00:00.000Z',
    endDate: '2027-03-01T18:00:00.000Z',
  });
});

it('does not open the editor on Android unless it may also read the calendar', async () => {
  Platform.OS = 'android';
  requestMultiple.mockResolvedValueOnce({
    [PERMISSIONS.ANDROID.READ_CALENDAR]: 'blocked',
    [PERMISSIONS.ANDROID.WRITE_CALENDAR]: 'granted',
  });

  expect(await calendar.add(session)).toBe('denied');
  expect(presentEventCreatingDialog).not.toHaveBeenCalled();
});
