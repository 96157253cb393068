import { screen, waitFor } from '@testing-library/react-native';
import { aGym, aMe, anId, aPage, aPerson, fromNow, renderApp } from '../../../../test/app';

const aReport = fields => ({
  id: anId(),
  target: null,
  gym: null,
  targetUserId: null,
  messageId: null,
  reporterName: 'Jade',
  reason: 'spam',
  note: null,
  status: 'open',
  involvesMinor: false,
  evidence: { name: 'As it was', text: null, photoUrl: null, messages: [] },
  earlierDecisions: [],
  createdAt: fromNow(),
  ...fields,
});

test('one decision closes every report about a person, and needs a reason', async () => {
  const target = aPerson({ status: 'active' });
  const reports = [
    aReport({ target }),
    aReport({ target }),
    aReport({ target }),
    aReport({ gym: aGym({ hidden: false }) }),
  ];
  const { server, tap, user } = await renderApp({
    me: aMe({ role: 'moderator' }),
    screen: 'AdminReports',
    routes: {
      listReports: aPage(reports, { count: 4 }),
      resolveReport: { id: anId(), status: 'actioned' },
    },
  });
  const confirm = () => user.press(screen.getAllByRole('button', { name: 'Warn' }).at(-1));

  await tap('Show all 3 reports');
  await tap('Warn');
  await confirm();
  expect(await screen.findByText('Write something first.')).toBeOnTheScreen();
  await tap('Keep it respectful');
  await confirm();

  await waitFor(() =>
    expect(server.calls('resolveReport')).toEqual([
      {
        id: reports[0].id,
        alsoIds: [reports[1].id, reports[2].id],
        action: 'warn',
        reason: 'Keep it respectful',
      },
    ]),
  );
});

test('a hidden gym is brought back from the history', async () => {
  const gym = aGym({ hidden: true });
  const decision = {
    id: anId(),
    action: 'hide_gym',
    reason: 'Fake',
    moderatorName: 'Morgan',
    createdAt: fromNow(),
    target: null,
    gym,
  };
  const { server, tap, user } = await renderApp({
    me: aMe({ role: 'moderator' }),
    screen: 'AdminHistory',
    routes: { listDecisions: aPage([decision]) },
  });

  await tap('Unhide');
  await tap('Hidden by mistake');
  await user.press(screen.getAllByRole('button', { name: 'Unhide' }).at(-1));

  await waitFor(() =>
    expect(server.calls('moderateGym')).toMatchObject([{ id: gym.id, action: 'unhide_gym' }]),
  );
});
