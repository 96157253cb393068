import { MINUTE } from '@liftkin/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  aGym,
  aPackmate,
  aPage,
  aSession,
  fromNow,
  refusal,
  renderApp,
} from '../../../../test/app';

const gym = aGym({ favorite: true });

function openPlanner(routes, params?) {
  return renderApp({
    screen: 'PlanSession',
    params,
    routes: { listFavorites: aPage([gym]), ...routes },
  });
}

test('a retry after a lost answer carries the same id, and any edits', async () => {
  const session = aSession();
  const createSession = jest
    .fn(() => session)
    .mockImplementationOnce(refusal('timeout', 'Too slow.'));
  const { server, tap } = await openPlanner({
    createSession,
    getSession: session,
    updateSession: session,
    inviteToSession: session,
  });

  await tap('Plan session');
  await screen.findByText('Too slow.');
  await tap('Longer');
  await tap('Plan session');

  await screen.findByText('Group chat');
  const [first, second] = server.calls('createSession');
  expect(second.id).toBe(first.id);
  expect(server.calls('updateSession')).toMatchObject([
    { id: first.id, gymId: gym.id, durationMin: 75 },
  ]);
});

test('the form warns of a clash, and refuses a start in the past', async () => {
  const existing = aSession();
  const { server, tap } = await openPlanner(
    { listSessions: aPage([existing]) },
    { startsAt: existing.startsAt },
  );
  expect(await screen.findByText(/^This overlaps “Squat basics”/)).toBeOnTheScreen();

  await tap(/^Start:/);
  fireEvent(screen.getByTestId('date-picker'), 'pick', new Date(fromNow(-MINUTE)));
  await tap('Plan session');

  expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
  expect(server.calls('createSession')).toEqual([]);
});

test('an eleventh packmate and a fifth hour can’t be chosen', async () => {
  const pack = Array.from({ length: 11 }, (_, number) =>
    aPackmate({ displayName: `Mate ${number}` }),
  );
  const inviteeIds = pack.slice(1).map(({ id }) => id);
  const { tap } = await openPlanner({ listPack: aPage(pack) }, { inviteeIds, durationMin: 230 });

  await tap('Longer');

  expect(screen.getByRole('checkbox', { name: 'Mate 0' })).toBeDisabled();
  expect(screen.getByText('4 h')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Longer' })).toBeDisabled();
});

test('someone who finds a blocked member in a session is told, and can leave', async () => {
  const session = aSession({ includesBlocked: true, myReply: 'pending' });
  const { server, tap, user } = await renderApp({
    screen: 'SessionDetail',
    params: { sessionId: session.id },
    routes: { getSession: session },
  });
  expect(await screen.findByText('Someone you blocked is invited')).toBeOnTheScreen();

  await tap('Leave session');
  await user.press(screen.getAllByRole('button', { name: 'Leave session' }).at(-1));

  expect(await screen.findByText('Put one in the diary')).toBeOnTheScreen();
  expect(server.calls('leaveSession')).toEqual([{ id: session.id }]);
});
