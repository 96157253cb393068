import { SECOND } from '@liftkin/domain';
import type { Notice, Notifier } from '../../../src/services/device';
import { askPermission, type Phone } from './phones';

export function createNotifier(phone: Phone): Notifier {
  function show(notice: Notice) {
    const { notices, notificationPermission } = phone.read();
    if (notificationPermission !== 'granted') return;

    phone.update({ notices: [notice, ...notices.filter(({ id }) => id !== notice.id)] });
  }

  function showDueReminder() {
    const { reminders } = phone.read();
    const due = reminders.find(({ at }) => Date.parse(at) <= Date.now());
    if (!due) return;

    phone.update({ reminders: reminders.filter(reminder => reminder !== due) });
    show(due);
  }

  function takeTappedLink() {
    const { tappedLink } = phone.read();
    if (tappedLink) phone.update({ tappedLink: null });
    return tappedLink;
  }

  const launchLink = takeTappedLink();
  setInterval(showDueReminder, SECOND);

  return {
    permission: async () => phone.read().notificationPermission,
    requestPermission: async () => askPermission(phone, 'notificationPermission'),
    show: async notice => show(notice),
    clear: async () => phone.update({ notices: [], reminders: [] }),
    launchLink: async () => launchLink,

    async setReminders(reminders) {
      phone.update({ reminders: reminders.map(each => ({ ...each, at: each.at.toISOString() })) });
    },

    onOpen(listener) {
      function deliver() {
        const link = takeTappedLink();
        if (link) listener(link);
      }

      deliver();
      return phone.subscribe(deliver);
    },
  };
}
