import { screen, waitFor } from '@testing-library/react-native';
import { aMe, refusal, renderApp } from '../../../../test/app';

async function openProfile(fields, routes) {
  let me = aMe(fields);
  const updateMe = changes => (me = { ...me, ...changes });

  return renderApp({ screen: 'MyProfile', routes: { getMe: () => me, updateMe, ...routes } });
}

test('the quiz suggests a level with its reason, and a beginner offers no help', async () => {
  const { server, tap } = await openProfile({ helpsBeginners: true });

  await tap('Edit profile');
  await tap('Not sure?');
  await tap(/^Under six months/, 'radio');
  await tap(/^I’m comfortable/, 'radio');
  await tap(/^I follow a routine/, 'radio');
  expect(screen.getByText(/^You’re in your first months/)).toBeOnTheScreen();

  await tap('Choose beginner');
  await tap('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(server.calls('updateMe')).toMatchObject([{ level: 'beginner', helpsBeginners: false }]);
});

test('three styles is the most, and leaving with changes asks first', async () => {
  const { server, tap } = await openProfile({ styles: ['running', 'classes'] });

  await tap('Edit profile');
  await tap('Machines', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Powerlifting' })).toBeDisabled();

  await tap('Back');
  await tap('Discard');

  expect(await screen.findByText('Member since 2025')).toBeVisible();
  expect(server.calls('updateMe')).toEqual([]);
});

test('a refused photo and a refused camera each say why', async () => {
  const setPhoto = refusal('too_large', 'That photo is over 10 MB.');
  const { device, tap } = await openProfile({}, { setPhoto });
  device.photos.pick
    .mockResolvedValueOnce({ status: 'picked', file: { uri: 'file:///huge.jpg' } })
    .mockResolvedValueOnce({ status: 'denied' });

  await tap('Edit profile');
  await tap(/^Add a photo/);
  await tap('Choose from your photos');
  expect(await screen.findByText('That photo is over 10 MB.')).toBeVisible();

  await tap(/^Add a photo/);
  await tap('Take a photo');
  await tap('Open Settings');
  expect(device.openSettings).toHaveBeenCalled();
});

test('a first password is set without asking for a current one', async () => {
  const { fill, server, tap } = await openProfile({ hasPassword: false });

  await tap('Set a password');
  await fill('New password', 'chalk and kettles');
  await tap('Save password');

  expect(await screen.findByText('Password saved')).toBeVisible();
  expect(server.calls('setPassword')).toEqual([{ password: 'chalk and kettles' }]);
});

test('the e-mail switch moves before the server answers', async () => {
  const { server, tap } = await openProfile();
  server.hold('updateMe');

  await tap(/^E-mail me/, 'switch');

  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
  expect(server.calls('updateMe')).toEqual([{ mailNotifications: false }]);
});

test.each([
  ['member', 0],
  ['moderator', 1],
])('a %s has %i ways into Admin', async (role, count) => {
  await openProfile({ role });

  expect(screen.queryAllByRole('button', { name: /^Admin/ })).toHaveLength(count);
});
