import { SECOND } from '@liftkin/domain';
import { screen } from '@testing-library/react-native';
import { aMe, refusal, renderApp } from '../../../../test/app';

const tokens = { accessToken: 'access', refreshToken: 'refresh' };
const email = 'sam@example.com';

async function openWelcome(routes) {
  const app = await renderApp({ me: null, routes: { getMe: aMe(), ...routes } });
  await app.fill('E-mail address', ' Sam@Example.com ');

  return app;
}

const home = () => screen.findByRole('tab', { name: 'Home' });

test('a wrong code is explained, and the right one pasted over it signs in', async () => {
  const verifyCode = refusal('wrong_code', 'That code isn’t right.');
  const { fill, server, tap } = await openWelcome({ verifyCode });

  await tap('E-mail me a code');
  await fill('Six-digit code', '111111');
  expect(await screen.findByText('That code isn’t right.')).toBeVisible();

  server.serve({ verifyCode: tokens });
  await fill('Six-digit code', '111111For 10 minutes, your code is 482 913.');

  expect(await home()).toBeVisible();
  expect(server.calls('verifyCode')).toEqual([
    { email, code: '111111' },
    { email, code: '482913' },
  ]);
});

test('a new code can be asked for once the countdown ends', async () => {
  const { server, tap } = await openWelcome();

  await tap('E-mail me a code');
  expect(await screen.findByText(/Send a new code in \d+ s/)).toBeVisible();

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * SECOND);
  await tap('Send a new code');
  clock.mockRestore();

  expect(await screen.findByText('A new code is on its way')).toBeVisible();
  expect(server.calls('requestCode')).toEqual([{ email }, { email }]);
});

test('a refused password keeps the code, and a better one creates the account', async () => {
  const fields = { password: 'That password is too common.' };
  const verifyCode = refusal('invalid', 'Check the form.', { fields });
  const getMe = aMe({ onboardingStep: 0, birthDate: null });
  const { fill, server, tap } = await openWelcome({ verifyCode, getMe });

  await tap('New here? Create an account');
  await tap('E-mail me a code');
  await fill('Six-digit code', '482913');
  await fill('New password', 'password1');
  await tap('Create account');
  expect(await screen.findByText(fields.password)).toBeVisible();

  server.serve({ verifyCode: tokens });
  await fill('New password', 'chalk and kettles');
  await tap('Create account');

  expect(await screen.findByText('When were you born?')).toBeVisible();
  expect(server.calls('verifyCode')[1]).toEqual({
    email,
    code: '482913',
    password: 'chalk and kettles',
  });
});

test('a forgotten password is reset from the password screen', async () => {
  const signInWithPassword = refusal('wrong_credentials', 'Those don’t match.');
  const { fill, tap } = await openWelcome({ signInWithPassword, verifyCode: tokens });

  await tap('Use a password');
  await fill('Password', 'a bad guess');
  await tap('Sign in');
  expect(await screen.findByText('Those don’t match.')).toBeVisible();

  await tap('Forgot your password?');
  await tap('E-mail me a code');
  await fill('Six-digit code', '482913');
  await fill('New password', 'chalk and kettles');
  await tap('Save and sign in');

  expect(await home()).toBeVisible();
});

test('an unreachable server and a malformed address each get their own message', async () => {
  const { fill, server, tap } = await openWelcome();

  server.setReachable(false);
  await tap('E-mail me a code');
  expect(await screen.findByText(/We can’t reach Liftkin/)).toBeVisible();

  await fill('E-mail address', 'sam@');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeVisible();
});

test('a member who is suspended lands on Welcome with the reason', async () => {
  const { server, socket } = await renderApp({ screen: 'MyProfile' });

  server.serve({ getMe: refusal('suspended', 'Spam. Write to help@example.com.') });
  socket.push('changed', { topics: ['me'] });

  expect(await screen.findByText('Spam. Write to help@example.com.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'E-mail me a code' })).toBeVisible();
});
