import { MINUTE, SECOND } from '@liftkin/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  aCheckIn,
  aGym,
  aHome,
  aMe,
  aPackmate,
  aPage,
  aRequest,
  fromNow,
  refusal,
  renderApp,
} from '../../../../test/app';
import * as card from '../../../components/home/CheckInCard';
import { MEMBER_KEYS } from '../../../services/memberStorage';

const checkedIn = fields => aHome({ checkIn: aCheckIn({ others: [], othersCount: 0, ...fields }) });

afterEach(() => jest.useRealTimers());

test('a tick of the timer draws nothing but the timer, and the card goes when it runs out', async () => {
  jest.useFakeTimers();
  const drawn = jest.spyOn(card, 'CheckInCard');
  const { setOnline } = await renderApp({
    routes: { getHome: checkedIn({ endsAt: fromNow(2 * MINUTE) }) },
  });
  await screen.findByText('0:02');
  setOnline(false);
  await act(() => jest.advanceTimersByTimeAsync(SECOND));
  expect(drawn).toHaveBeenCalled();
  drawn.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(70 * SECOND));
  expect(screen.getByText('0:01')).toBeOnTheScreen();
  expect(drawn).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  expect(screen.getByText('At the gym?')).toBeOnTheScreen();
});

test('a cached Home draws without waiting for the network', async () => {
  const { device, unmount } = await renderApp({
    routes: { getHome: aHome({ favorites: [aGym()] }) },
  });
  await waitFor(() => expect(device.storage.items.get(MEMBER_KEYS.cache)).toContain('Northside'));
  unmount();

  const never = () => new Promise(() => {});
  await renderApp({ device, routes: { getMe: never, getHome: never } });

  expect(await screen.findByText('Northside Barbell')).toBeOnTheScreen();
});

test('a refused accept puts the request back, with the reason', async () => {
  const getHome = aHome({ requests: [aRequest()], requestCount: 1 });
  const { server, tap } = await renderApp({
    routes: { getHome, acceptRequest: refusal('pack_full', 'Their pack is full.') },
  });
  const answer = server.hold('acceptRequest');

  await tap('Accept: Maya K');
  await waitFor(() => expect(screen.queryByText('Maya K')).toBeNull());
  answer();

  expect(await screen.findByText('Their pack is full.')).toBeOnTheScreen();
  expect(await screen.findByText('Maya K')).toBeOnTheScreen();
});

test('a favourite that is too far away says so, and leads to the gym', async () => {
  const gym = aGym();
  const { tap } = await renderApp({
    routes: {
      getHome: aHome({ favorites: [gym] }),
      getGym: gym,
      listGymMembers: aPage([aPackmate({ checkInStatus: 'solo' })], { count: 3 }),
      checkIn: refusal('too_far', 'You’re 2 km away.'),
    },
  });

  await tap('Check in at Northside Barbell');
  expect(await screen.findByText('You’re 2 km away.')).toBeOnTheScreen();
  await tap('Open gym');

  expect(await screen.findByText('Training solo')).toBeOnTheScreen();
  expect(screen.getByText('Check in to see who')).toBeOnTheScreen();
});

test('a beginner’s first steps can be dismissed, and the guide is a tap away', async () => {
  const me = aMe({ level: 'beginner' });
  const { server, tap } = await renderApp({ me, routes: { updateMe: me } });

  await tap('Hide first steps');
  await tap(/^Your first visit/);
  await tap(/^Next: What to bring/);

  expect(server.calls('updateMe')).toEqual([{ firstStepsDismissed: true }]);
  expect(await screen.findByText('A padlock or a coin')).toBeOnTheScreen();
});
