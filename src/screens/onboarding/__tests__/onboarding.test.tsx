import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aMe, refusal, renderApp } from '../../../../test/app';
import { MEMBER_KEYS } from '../../../services/memberStorage';

const blank = { birthDate: null, displayName: null, goal: null, level: null, preferredSlots: [] };
const atStep = onboardingStep => aMe({ ...blank, onboardingStep });
const bornAged = age => new Date(new Date().getFullYear() - age, new Date().getMonth() - 6, 15);

async function pickBirthDate({ tap }, date) {
  await tap(/^Date of birth/);
  fireEvent(screen.getByTestId('date-picker'), 'pick', date);
}

test('the birth date has no default, and a 17-year-old is told about age groups', async () => {
  const app = await renderApp({ me: atStep(0), routes: { updateMe: atStep(1) } });

  await app.tap('Continue');
  expect(await screen.findByText('Choose your date of birth.')).toBeVisible();

  await pickBirthDate(app, bornAged(17));
  expect(await screen.findByText('You’ll meet people your own age')).toBeVisible();

  await pickBirthDate(app, new Date(1998, 4, 1));
  expect(screen.queryByText('You’ll meet people your own age')).toBeNull();

  await app.tap('Continue');
  expect(await screen.findByText('How do you train?')).toBeVisible();
  expect(app.server.calls('updateMe')).toEqual([{ birthDate: '1998-05-01' }]);
});

test('an under-16 date is read back before anything is sent', async () => {
  const updateMe = refusal('under_age', 'We’ve deleted this account.');
  const app = await renderApp({ me: atStep(0), routes: { updateMe } });

  await pickBirthDate(app, bornAged(15));
  await app.tap('Continue');
  expect(await screen.findByText(/^Were you born on/)).toBeOnTheScreen();
  expect(app.server.calls('updateMe')).toEqual([]);

  await app.tap('Yes, that’s right');

  expect(await screen.findByText('You can’t join just yet')).toBeVisible();
  expect(app.device.secureStore.items.size).toBe(0);
});

test('step 2 resumes with half-typed fields, and names what is missing', async () => {
  const me = atStep(1);
  const { device, fill, tap, unmount } = await renderApp({ me });

  await fill('Display name', 'S');
  await tap('Endurance', 'radio');
  await waitFor(() => expect(device.storage.items.get(MEMBER_KEYS.store)).toContain('endurance'));
  unmount();

  const relaunched = await renderApp({ me, device });
  await relaunched.tap('Continue');

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('S');
  expect(screen.getByRole('radio', { name: 'Endurance' })).toBeChecked();
  expect(await screen.findByText('Use at least 2 characters.')).toBeVisible();
  expect(screen.getByText('Choose your experience.')).toBeVisible();
  expect(screen.getByText('Choose at least one time.')).toBeVisible();
});

test('joining needs the rules accepted, and then opens Home', async () => {
  const joined = aMe();
  const { server, tap } = await renderApp({ me: { ...joined, onboardingStep: 2 } });

  await tap('Join Liftkin');
  expect(await screen.findByText(/^Accept the rules/)).toBeVisible();

  server.serve({ updateMe: joined, getMe: joined });
  await tap(/^I accept/, 'checkbox');
  await tap('Join Liftkin');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  expect(server.calls('updateMe')).toEqual([{ privacy: joined.privacy }]);
});
