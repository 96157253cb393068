import { MINUTE, reminderTime } from '@liftkin/domain';
import { waitFor } from '@testing-library/react-native';
import {
  anId,
  anInboxItem,
  aPage,
  aSession,
  createFakeDevice,
  fromNow,
  refusal,
  renderApp,
} from '../../../test/app';
import { createFakeServer } from '../../../test/app/fakeServer';
import { createFakeSocket } from '../../../test/app/fakeSocket';
import { formatTime } from '../../utils';
import { assembleServices } from '../createServices';

async function closedApp(routes) {
  const device = createFakeDevice();
  const server = createFakeServer(routes);
  const { credentials, push } = assembleServices(
    device,
    server.transport,
    () => createFakeSocket().live,
  );
  await credentials.begin({ accessToken: 'access', refreshToken: 'refresh' });

  return {
    push,
    server,
    notifier: device.notifier,
    shown: () => device.notifier.show.mock.calls.map(([{ body }]) => body),
  };
}

const about = (session, kind) =>
  anInboxItem({ kind, sessionId: session.id, sessionStartsAt: session.startsAt });

test('each notification is shown once, and a chat’s again only for a newer message', async () => {
  const item = anInboxItem({ kind: 'message', conversationId: anId() });
  const { push, server, shown } = await closedApp({ listNotifications: aPage([item]) });

  await Promise.all([push.poll(), push.poll()]);
  expect(shown()).toEqual(['Maya K sent you a message']);

  server.serve({ listNotifications: aPage([{ ...item, createdAt: fromNow(MINUTE) }]) });
  await push.poll();
  expect(shown()).toHaveLength(2);
});

test('the server’s reminder is shown only if the phone had not scheduled its own', async () => {
  const [scheduled, tooSoon, declined] = [
    aSession(),
    aSession({ startsAt: fromNow(30 * MINUTE) }),
    aSession({ myReply: 'declined' }),
  ];
  const { notifier, push, shown } = await closedApp({
    listNotifications: aPage([
      about(scheduled, 'session_reminder'),
      about(tooSoon, 'session_reminder'),
    ]),
  });

  await push.remindOf([scheduled, tooSoon, declined]);
  expect(notifier.setReminders.mock.lastCall[0]).toMatchObject([{ at: reminderTime(scheduled) }]);

  await push.poll();
  expect(shown()).toEqual([`Your session starts at ${formatTime(tooSoon.startsAt)}`]);
});

test('a cancellation heard in the background takes the reminder off the phone', async () => {
  const session = aSession();
  const { notifier, push } = await closedApp({
    listNotifications: aPage([about(session, 'session_cancelled')]),
  });
  await push.remindOf([session]);

  await push.poll();

  expect(notifier.setReminders).toHaveBeenLastCalledWith([]);
});

test('a failed registration is tried again, with the same token, at the next launch', async () => {
  const first = await renderApp({ routes: { registerDevice: refusal('internal', 'No.') } });
  await waitFor(() => expect(first.server.calls('registerDevice')).toHaveLength(1));
  first.unmount();

  const { server } = await renderApp({ device: first.device });

  await waitFor(() =>
    expect(server.calls('registerDevice')).toEqual(first.server.calls('registerDevice')),
  );
});
