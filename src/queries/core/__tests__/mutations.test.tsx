import { screen, waitFor } from '@testing-library/react-native';
import { aCard, aMe, aPage, refusal, renderPart } from '../../../../test/app';
import { Button } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../store';
import { stepEdited } from '../../../store/onboarding';
import { useSignOut } from '../../auth';
import { useRouteMutation } from '../mutations';
import { itemsOf, usePagedQuery } from '../queries';

const maya = aCard({ displayName: 'Maya' });
const routes = { discover: aPage([maya]) };

function People() {
  const people = itemsOf(usePagedQuery('discover', {}).data);
  const draft = useAppSelector(state => state.onboarding.birthDate);
  const dispatch = useAppDispatch();
  const signOut = useSignOut();

  const skip = useRouteMutation('skip', {
    optimistic: (cache, { memberId }) =>
      cache.update('discover', page => ({
        ...page,
        items: page.items.filter(({ id }) => id !== memberId),
      })),
  });

  return (
    <>
      {people.map(({ id, displayName }) => (
        <Button key={id} label={displayName} onPress={() => skip.mutate({ memberId: id })} />
      ))}
      <Button
        label={draft ?? 'No draft'}
        onPress={() => dispatch(stepEdited({ birthDate: '1990-01-01' }))}
      />
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

test('a result shows at once, and is rolled back with the reason if refused', async () => {
  const skip = refusal('too_often', 'Slow down a little.');
  const { server, user } = await renderPart(<People />, { routes: { ...routes, skip } });
  const answer = server.hold('skip');

  await user.press(await screen.findByText('Maya'));
  await waitFor(() => expect(screen.queryByText('Maya')).toBeNull());
  answer();

  expect(await screen.findByText('Slow down a little.')).toBeVisible();
  expect(await screen.findByText('Maya')).toBeVisible();
});

test('offline, a change fails at once and is not sent later', async () => {
  const { server, setOnline, user } = await renderPart(<People />, { routes });
  const button = await screen.findByText('Maya');

  setOnline(false);
  await user.press(button);

  expect(await screen.findByText(/We can’t reach Liftkin/)).toBeVisible();

  setOnline(true);
  await waitFor(() => expect(server.calls('discover')).toHaveLength(2));

  expect(server.calls('skip')).toEqual([]);
});

test('one member signs out and another signs in: nothing of the first remains', async () => {
  const skip = refusal('not_found', 'Maya isn’t available.');
  const app = await renderPart(<People />, { routes: { ...routes, skip } });
  const { device, server, services, user } = app;
  const stored = () => [...device.storage.items.values()].join();

  await user.press(screen.getByText('No draft'));
  await waitFor(() => expect(stored()).toMatch(/^(?=.*Maya)(?=.*1990-01-01)/));

  const answerLate = server.hold('skip');
  await user.press(screen.getByText('Maya'));
  await user.press(screen.getByText('Sign out'));
  await waitFor(() => expect(device.secureStore.items.size).toBe(0));

  expect(stored()).toBe('');
  expect(device.notifier.clear).toHaveBeenCalled();
  expect(server.calls('unregisterDevice')).toHaveLength(1);
  expect(server.calls('signOut')).toHaveLength(1);

  server.serve({ getMe: aMe(), discover: aPage([aCard({ displayName: 'Jonas' })]) });
  await services.credentials.begin({ accessToken: 'second', refreshToken: 'second' });
  answerLate();
  await waitFor(() => expect(stored()).toContain('Jonas'));

  expect(screen.getByText('No draft')).toBeVisible();
  expect(screen.queryByText(/Maya/)).toBeNull();
  expect(stored()).not.toMatch(/Maya|1990-01-01/);
});
