import sharp from 'sharp';
import { expect, say, test } from './harness';
import { aPack, clearInbox, openSettings, signUp } from './steps';

test('an account made with a password signs in with it, and the next member finds nothing of the first', async ({
  town,
  openPhone,
}) => {
  const { sam, maya, conversationId } = await aPack(town);
  await say(maya, conversationId, 'Just between us');
  await clearInbox(sam);
  const phone = await openPhone();

  await phone.field('E-mail address').fill(` ${sam.email.toUpperCase()} `);
  await phone.button('Use a password').click();
  await phone.field('Password').fill('not my password');
  await phone.button('Sign in').click();
  await expect(phone.text('That e-mail and password don’t match.')).toBeVisible();
  await phone.shot('start/password');

  await phone.button('Forgot your password?').click();
  await phone.shot('start/forgot');
  await phone.button('E-mail me a code').click();
  await phone.field('Six-digit code').fill(await town.lastCode(sam.email));
  await phone.field('New password').fill('chalk kettle sunrise');
  await phone.shot('start/code');
  await phone.button('Save and sign in').click();
  await phone.hasStored('Just between us');

  await openSettings(phone, 'Sign out');
  await phone.shot('profile/sign-out');
  await phone.inSheet('Sign out').click();
  await signUp(town, phone, 'Ana', 'Strength', 'Beginner', 'Evening');

  expect(await phone.evaluate(() => JSON.stringify(window.localStorage))).not.toMatch(
    /Just between us|Maya/,
  );
  expect(
    await town.api.signInWithPassword({ email: sam.email, password: 'chalk kettle sunrise' }),
  ).toHaveProperty('accessToken');
});

test('a photo is uploaded and shown, and a file that is not one is refused', async ({
  town,
  openPhone,
}) => {
  const phone = await openPhone(await town.member());
  const picture = await sharp({
    create: { width: 90, height: 90, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await openSettings(phone, 'Edit profile');

  async function upload(buffer) {
    await phone.button(/^Add a photo/).click();
    await phone.pickPhoto(phone.inSheet('Choose from your photos'), {
      name: 'me.png',
      mimeType: 'image/png',
      buffer,
    });
  }

  await upload(Buffer.from('Not a picture'));
  await expect(phone.text(/^We couldn’t read that as a picture/)).toBeVisible();

  await upload(picture);
  await expect(phone.button(/^Change photo/).locator('img')).toHaveJSProperty('naturalWidth', 90);
});
