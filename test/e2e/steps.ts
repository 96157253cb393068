import { idsOf } from '../server';
import { befriend, expect } from './harness';

export const SHARING = { privacy: { shareCheckins: true } };

export async function signInByCode(town, phone, email) {
  await phone.field('E-mail address').fill(email);
  await phone.button('E-mail me a code').click();
  await phone.field('Six-digit code').fill(await town.lastCode(email));
}

export async function giveBirthDate(phone, date) {
  await phone.button(/^Date of birth/).click();
  await phone.pickDate(date);
  await phone.button('Continue').click();
}

export async function describeTraining(phone, name, ...options) {
  await phone.field('Display name').fill(name);
  for (const option of options) await phone.option(option).click();
}

export async function join(phone) {
  await phone.option('I accept').click();
  await phone.button('Join Liftkin').click();
  await expect(phone.heading(/^Hi, /)).toBeVisible();
}

export async function signUp(town, phone, name, ...options) {
  await signInByCode(town, phone, `${name.toLowerCase()}@example.com`);
  await giveBirthDate(phone, '1996-04-12');
  await describeTraining(phone, name, ...options);
  await phone.button('Continue').click();
  await join(phone);
}

/** Sam and Maya, who are packmates. */
export async function aPack(town, fields = {}) {
  const sam = await town.member({ displayName: 'Sam R', ...fields });
  const maya = await town.member({ displayName: 'Maya K', ...fields });

  const conversationId = await befriend(sam, maya);
  await clearInbox(sam);

  return { sam, maya, conversationId };
}

export async function clearInbox({ api }) {
  await api.markNotificationsSeen({ ids: idsOf(await api.listNotifications()) });
}

export async function openChat(phone, name) {
  await phone.openTab('Chats');
  await phone.button(new RegExp(`^${name} · `)).click();
}

export async function write(phone, text) {
  await phone.field('Message').fill(text);
  await phone.button('Send').click();
}

export async function openGym(phone, name) {
  await phone.button('Find a gym').click();
  await phone.button(new RegExp(`^${name}`)).click();
}

/** From Home, through My Profile and then these rows. */
export async function openSettings(phone, ...rows) {
  await phone.button('My profile').click();
  for (const row of rows) await phone.button(new RegExp(`^${row}`)).click();
}

export async function chooseFromMenu(phone, action) {
  await phone.button('More options').click();
  await phone.inSheet(action).click();
}
