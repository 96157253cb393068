import { cellAt, cellCentre } from '@liftkin/domain';
import { screen, waitFor } from '@testing-library/react-native';
import {
  aCard,
  aPackmate,
  aPage,
  aRequest,
  createFakeDevice,
  refusal,
  renderApp,
} from '../../../../test/app';

test('the last area’s results show while a fix is awaited, and only a cell’s centre is sent', async () => {
  const device = createFakeDevice();
  const fix = { lat: 52.52123, lng: 13.40567, accuracyM: 5 };
  let arrive;
  device.location.locate.mockReturnValue(new Promise(resolve => (arrive = resolve)));
  const { server } = await renderApp({
    device,
    screen: 'Discover',
    routes: { discover: aPage([aCard()]) },
  });

  expect(await screen.findByText('Maya K')).toBeOnTheScreen();
  arrive({ status: 'found', fix });

  await waitFor(() => expect(server.calls('setArea')).toEqual([cellCentre(cellAt(fix))]));
});

test('a card leaves before the server answers, and comes back if it refuses', async () => {
  const routes = { discover: aPage([aCard()]), skip: refusal('unavailable', 'Try again shortly.') };
  const { server, tap } = await renderApp({ screen: 'Discover', routes });
  const answer = server.hold('skip');

  await tap('Skip');
  await waitFor(() => expect(screen.queryByText('Maya K')).toBeNull());
  answer();

  expect(await screen.findByText('Try again shortly.')).toBeOnTheScreen();
  expect(await screen.findByText('Maya K')).toBeOnTheScreen();
});

test('offline, a request is disabled with the reason', async () => {
  const { setOnline } = await renderApp({
    screen: 'Discover',
    routes: { discover: aPage([aCard()]) },
  });
  await screen.findByText('Maya K');

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Send pack request' })).toBeDisabled();
  expect(screen.getByText('Requests need a connection')).toBeOnTheScreen();
});

test('Request back on a profile is an ordinary send, and ends in the moment with a haptic', async () => {
  const { id, member } = aRequest();
  const relation = { ...aPackmate().relation, mutual: true };
  const { device, server, tap } = await renderApp({
    screen: 'MemberProfile',
    params: { memberId: member.id },
    routes: { getMember: member },
  });
  server.serve({
    sendRequest() {
      server.serve({ getMember: { ...member, relation } });
      return { id, status: 'accepted' };
    },
  });

  await tap('Request back');

  expect(await screen.findByText('You both asked')).toBeOnTheScreen();
  expect(screen.getByText('A time that suits you both')).toBeOnTheScreen();
  expect(device.haptics.success).toHaveBeenCalledTimes(1);
});

test('a refresh that a skip interrupts is made again', async () => {
  const { server, socket, tap } = await renderApp({
    screen: 'Discover',
    routes: { discover: aPage([aCard()]) },
  });
  await screen.findByText('Maya K');
  await waitFor(() => expect(server.calls('setArea')).toHaveLength(1));
  const answer = server.hold('discover');
  const asked = server.calls('discover').length;
  server.serve({ discover: aPage([aCard({ displayName: 'Jonas O' })]) });

  socket.push('changed', { topics: ['people'] });
  await waitFor(() => expect(server.calls('discover').length).toBeGreaterThan(asked));
  await tap('Skip');
  answer();

  expect(await screen.findByText('Jonas O')).toBeOnTheScreen();
});
