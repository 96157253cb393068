import { SECOND } from '@liftkin/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { aConversation, aMe, aPage, createFakeDevice, renderApp } from '../../../test/app';
import { MEMBER_KEYS } from '../../services/memberStorage';
import { linkTo } from '../links';

const badges = (requests, invitations = 0) => ({
  getBadges: { requests, invitations, activity: 0 },
});

const tab = name => screen.findByRole('tab', { name });

test('tabs count what is waiting, and follow the server’s changes', async () => {
  const listConversations = aPage([aConversation({ unreadCount: 1 })]);
  const { server, socket } = await renderApp({ routes: { ...badges(2, 4), listConversations } });

  expect(await tab('Pack, 2')).toBeVisible();
  expect(await tab('Chats, 1')).toBeVisible();
  expect(await tab('Sessions, 4')).toBeVisible();

  server.serve(badges(3));
  socket.push('changed', { topics: ['pack'] });

  expect(await tab('Pack, 3')).toBeVisible();
});

test('the socket closes after half a minute in the background, and the app catches up on returning', async () => {
  const { server, services, setForeground } = await renderApp({ routes: badges(1) });
  await tab('Pack, 1');

  jest.useFakeTimers();
  setForeground(false);
  expect(services.live.connected.get()).toBe(true);
  await act(() => jest.advanceTimersByTimeAsync(30 * SECOND));
  jest.useRealTimers();
  expect(services.live.connected.get()).toBe(false);

  server.serve(badges(5));
  setForeground(true);

  expect(await tab('Pack, 5')).toBeVisible();
});

test('no socket opens before onboarding is finished', async () => {
  const { navigation, services } = await renderApp({ me: aMe({ onboardingStep: 1 }) });

  expect(navigation.getCurrentRoute().name).toBe('TrainingStep');
  expect(services.live.connected.get()).toBe(false);
});

test('a cold start with no signal draws from the cache, and recovers by itself', async () => {
  const { device, unmount } = await renderApp({ routes: badges(2) });
  await waitFor(() => expect(device.storage.items.get(MEMBER_KEYS.cache)).toContain('getBadges'));
  unmount();

  device.connectivity.set(false);
  const { server, setOnline } = await renderApp({ device, routes: badges(7) });

  expect(await tab('Pack, 2')).toBeVisible();
  expect(server.calls('getMe')).toEqual([]);

  setOnline(true);

  expect(await tab('Pack, 7')).toBeVisible();
});

test('a tapped notification opens its screen', async () => {
  const { device, navigation } = await renderApp();

  act(() => device.notifier.tap(linkTo.incomingRequests()));

  expect(await tab('Pack')).toBeSelected();
  expect(navigation.getCurrentRoute().params).toEqual({ tab: 'incoming' });
});

test('the link that launched the app waits for someone to sign in', async () => {
  const device = createFakeDevice();
  device.notifier.launchLink.mockResolvedValue(linkTo.incomingRequests());
  const { services } = await renderApp({ me: null, device, routes: { getMe: aMe() } });

  await services.credentials.begin({ accessToken: 'access', refreshToken: 'refresh' });

  expect(await screen.findByRole('tab', { name: 'Pack', selected: true })).toBeVisible();
});
