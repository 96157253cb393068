import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { t } from '../i18n';
import type { Notice, Notifier, Permission, Reminder } from '../services/device';
import { colors } from '../theme';
import { watchNotificationTaps } from './notificationTaps';
import { deniedOrUnasked, rememberAnswer } from './refusals';
import { createTurns } from './turns';

/** Android holds 50 scheduled notifications for an app, and iOS 64. */
const MAX_REMINDERS = 40;

const isAhead = ({ at }: Reminder) => at.getTime() > Date.now();

const isAllowed = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

function createChannel(id: 'activity' | 'reminders') {
  return notifee.createChannel({
    id,
    name: t(`common.channels.${id}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/** Android reads a notification as HTML, and members choose their own names. */
function asPlainText(text: string) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function toNotification({ id, title, body, link }: Notice, channelId: string): Notification {
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { link },
    android: {
      channelId,
      color: colors.accent,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function replaceReminders(reminders: Reminder[]) {
  const nearest = reminders
    .filter(isAhead)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_REMINDERS);

  // One that is due stays scheduled, because Android may be holding it back for a while.
  const due = reminders.filter(reminder => !isAhead(reminder));
  const kept = new Set([...due, ...nearest].map(({ id }) => id));
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!kept.has(id)) await notifee.cancelTriggerNotification(id);
  }

  const channelId = await createChannel('reminders');
  for (const reminder of nearest) {
    // Notifee throws for a time that has passed, even by a moment.
    if (!isAhead(reminder)) continue;

    await notifee.createTriggerNotification(toNotification(reminder, channelId), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

async function permission(): Promise<Permission> {
  const settings = await notifee.getNotificationSettings();
  if (isAllowed(settings)) return 'granted';
  if (Platform.OS === 'android') return deniedOrUnasked('notifications');

  return settings.authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'unasked';
}

async function requestPermission(): Promise<Permission> {
  const granted = isAllowed(await notifee.requestPermission());
  await rememberAnswer('notifications', granted);

  return granted ? 'granted' : 'denied';
}

async function display(notice: Notice) {
  await notifee.displayNotification(toNotification(notice, await createChannel('activity')));
}

export function createNotifier(): Notifier {
  // A change still under way at sign-out must not put a notification back afterwards.
  const inTurn = createTurns();

  return {
    ...watchNotificationTaps(),
    permission,
    requestPermission,
    show: notice => inTurn(() => display(notice)),
    setReminders: reminders => inTurn(() => replaceReminders(reminders)),
    clear: () => inTurn(() => notifee.cancelAllNotifications()),
  };
}
