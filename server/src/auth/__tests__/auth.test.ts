import { randomUUID } from 'node:crypto';
import { MINUTE } from '@liftkin/domain';
import { countBy, identity, range } from 'es-toolkit';
import {
  apiClient,
  openSocket,
  outcomeOf,
  PROFILE,
  refusalOf,
  testServer,
} from '../../../../test/server';

const world = testServer();
const PASSWORD = 'chalk kettle sunrise';

const anAddress = () => `${randomUUID()}@example.com`;

async function codeFor(email) {
  await world.api.requestCode({ email });
  return world.mailbox.mails[0].code;
}

const signUp = async (email, password?) =>
  world.api.verifyCode({ email, code: await codeFor(email), password });
const as = ({ accessToken }) => apiClient(world.url, () => accessToken);

test('a code creates the account, works once, and finds it again whatever the case and spaces', async () => {
  const code = await codeFor(' Ada@Example.com ');
  const first = await world.api.verifyCode({
    email: 'ada@example.com',
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });

  expect(await outcomeOf(world.api.verifyCode({ email: 'ada@example.com', code }))).toBe(
    'expired_code',
  );
  expect(await as(await signUp('ADA@example.com')).getMe()).toEqual(await as(first).getMe());
});

test('a code lasts ten minutes and five tries', async () => {
  const email = anAddress();
  const stale = await codeFor(email);
  world.advance(10 * MINUTE);
  expect(await outcomeOf(world.api.verifyCode({ email, code: stale }))).toBe('expired_code');

  const code = await codeFor(email);
  const wrong = code === '000000' ? '000001' : '000000';
  const guesses = await Promise.all(
    range(8).map(() => outcomeOf(world.api.verifyCode({ email, code: wrong }))),
  );

  expect(countBy(guesses, identity)).toEqual({ wrong_code: 5, expired_code: 3 });
  expect(await outcomeOf(world.api.verifyCode({ email, code }))).toBe('expired_code');
});

test('asking for codes is limited by address, and leaves others on the same network alone', async () => {
  const email = anAddress();
  await Promise.all(range(6).map(() => codeFor(email)));

  expect(await refusalOf(codeFor(email))).toMatchObject({
    status: 429,
    message: expect.stringContaining('15 minutes'),
  });
  expect(await codeFor(anAddress())).toMatch(/^\d{6}$/);
});

test('a password is stored hashed, a common one is refused, and a wrong one reveals nothing', async () => {
  const email = anAddress();
  expect((await refusalOf(signUp(email, 'password1'))).fields.password).toMatch(/too common/);
  await signUp(email, PASSWORD);

  const [stored] = await world.rows(
    'select password_hash from credentials where email = $1',
    email,
  );
  const signIn = (address, password) => world.api.signInWithPassword({ email: address, password });

  expect(stored.password_hash).toMatch(/^\$argon2id\$/);
  expect(await outcomeOf(signIn(email, PASSWORD))).toBe('ok');
  expect(await refusalOf(signIn(email, 'wrong'))).toEqual(
    await refusalOf(signIn(anAddress(), 'wrong')),
  );
});

test('changing the password needs the old one, and signs other devices out at once', async () => {
  const email = anAddress();
  const [here, there] = [await signUp(email, PASSWORD), await signUp(email)];
  await as(here).updateMe(PROFILE);
  const socket = await openSocket(world.url, there.accessToken);

  expect(await outcomeOf(as(here).setPassword({ password: 'a wholly new phrase' }))).toBe(
    'invalid',
  );
  await as(here).setPassword({ currentPassword: PASSWORD, password: 'a wholly new phrase' });

  await socket.closed;
  expect(await outcomeOf(as(there).getMe())).toBe('signed_out');
  expect(await outcomeOf(as(here).getMe())).toBe('ok');
});

test('a refresh token works until its successor is used, and reuse after that ends the sign-in', async () => {
  const first = await signUp(anAddress());
  world.advance(15 * MINUTE);
  expect(await outcomeOf(as(first).getMe())).toBe('signed_out');

  await world.api.refreshTokens(first);
  const second = await world.api.refreshTokens(first);
  const third = await world.api.refreshTokens(second);
  expect(await outcomeOf(as(third).getMe())).toBe('ok');

  expect(await outcomeOf(world.api.refreshTokens(first))).toBe('signed_out');
  expect(await outcomeOf(as(third).getMe())).toBe('signed_out');
});

test('signing out takes one device and its token, and signing out everywhere takes all', async () => {
  const email = anAddress();
  const devices = [as(await signUp(email)), as(await signUp(email)), as(await signUp(email))];
  const standings = () => Promise.all(devices.map(device => outcomeOf(device.getMe())));
  await devices[0].updateMe(PROFILE);
  await devices[0].registerDevice({ token: 'first', platform: 'ios' });
  await devices[1].registerDevice({ token: 'second', platform: 'android' });

  await devices[0].signOut();
  expect(await standings()).toEqual(['signed_out', 'ok', 'ok']);
  expect(await world.rows('select token from device_tokens')).toEqual([{ token: 'second' }]);

  await devices[1].signOutEverywhere();
  expect(await standings()).toEqual(['signed_out', 'signed_out', 'signed_out']);
});
