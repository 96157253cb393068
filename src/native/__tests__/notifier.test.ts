import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifier } from '../notifier';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const LINK = 'liftkin://pack';
const notice = { id: 'n1', title: 'Maya', body: 'Wants to join your pack', link: LINK };
const tap = { type: EventType.PRESS, detail: { notification: { data: { link: LINK } } } };

const inHours = hours => ({
  ...notice,
  id: `in ${hours}`,
  at: new Date(Date.now() + hours * 3_600_000),
});

let scheduled;
let notifier;

beforeEach(() => {
  Platform.OS = 'android';
  scheduled = new Map();
  notifee.createChannel.mockImplementation(async ({ id }) => id);
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...scheduled.keys()]);
  notifee.cancelTriggerNotification.mockImplementation(async id => scheduled.delete(id));
  notifee.cancelAllNotifications.mockImplementation(async () => scheduled.clear());
  notifee.createTriggerNotification.mockImplementation(async ({ id }, { timestamp }) =>
    scheduled.set(id, timestamp),
  );
  notifee.getInitialNotification.mockResolvedValue(null);
  notifier = createNotifier();
});

describe('reminders', () => {
  it('leaves out those in the past', async () => {
    const ahead = inHours(2);
    await notifier.setReminders([inHours(-0.5), ahead]);

    expect([...scheduled]).toEqual([[ahead.id, ahead.at.getTime()]]);
  });

  it('schedules only the nearest 40', async () => {
    const all = Array.from({ length: 45 }, (_, index) => inHours(index + 1));
    await notifier.setReminders([...all].reverse());

    expect([...scheduled.keys()]).toEqual(all.slice(0, 40).map(({ id }) => id));
  });

  it('drops that of a cancelled session and moves that of a moved one', async () => {
    const moved = { ...inHours(5), id: 'in 2' };
    await notifier.setReminders([inHours(1), inHours(2)]);
    await notifier.setReminders([moved]);

    expect([...scheduled]).toEqual([[moved.id, moved.at.getTime()]]);
  });

  it('keeps one that is due but has not been delivered yet', async () => {
    const due = inHours(-0.1);
    scheduled.set(due.id, due.at.getTime());
    await notifier.setReminders([due]);

    expect([...scheduled.keys()]).toEqual([due.id]);
  });

  it('leaves none when cleared in the middle of scheduling', async () => {
    await Promise.all([notifier.setReminders([inHours(1), inHours(2)]), notifier.clear()]);

    expect(scheduled.size).toBe(0);
  });
});

it.each([
  ['android', '&lt;b>Al &amp; Jo'],
  ['ios', '<b>Al & Jo'],
])('shows a name as it was typed on %s', async (system, title) => {
  Platform.OS = system;
  await notifier.show({ ...notice, title: '<b>Al & Jo' });

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: notice.id,
    title,
    data: { link: LINK },
    android: { channelId: 'activity' },
  });
});

describe('permission', () => {
  it('counts as denied on Android only once the member has refused', async () => {
    const denied = { authorizationStatus: AuthorizationStatus.DENIED };
    notifee.getNotificationSettings.mockResolvedValue(denied);
    notifee.requestPermission.mockResolvedValue(denied);

    expect(await notifier.permission()).toBe('unasked');
    expect(await notifier.requestPermission()).toBe('denied');
    expect(await notifier.permission()).toBe('denied');
  });

  it.each([
    ['NOT_DETERMINED', 'unasked'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('reads %s on iOS as %s', async (status, expected) => {
    Platform.OS = 'ios';
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await notifier.permission()).toBe(expected);
  });
});

describe('a tap', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])('is heard through %s', async source => {
    const [emit] = notifee[source].mock.lastCall;
    const listener = jest.fn();
    const stop = notifier.onOpen(listener);

    await emit({ ...tap, type: EventType.DISMISSED });
    await emit(tap);
    stop();
    await emit(tap);

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  it('that launches the app on Android gives its link', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce(tap.detail);

    expect(await notifier.launchLink()).toBe(LINK);
  });

  it('that comes before anything listens is delivered once', async () => {
    const listener = jest.fn();
    await notifee.onForegroundEvent.mock.lastCall[0](tap);
    notifier.onOpen(listener);

    expect(listener.mock.calls).toEqual([[LINK]]);
    expect(await notifier.launchLink()).toBeNull();
  });
});
