import { MINUTE } from '@liftkin/domain';
import { range } from 'es-toolkit';
import { expect, say, test } from './harness';
import { aPack, clearInbox, openChat, write } from './steps';

test('ten messages queued offline and an eleventh typed on reconnecting arrive in order, past an expired token', async ({
  town,
  openPhone,
}) => {
  const { sam, maya } = await aPack(town);
  const [phone, other] = [await openPhone(sam), await openPhone(maya)];
  const texts = range(1, 12).map(number => `Set ${number}`);
  await openChat(phone, 'Maya K');
  await openChat(other, 'Sam R');

  await phone.goOffline();
  for (const text of texts.slice(0, 10)) await write(phone, text);
  town.advance(20 * MINUTE);
  await phone.goOnline();
  await write(phone, texts[10]);

  for (const each of [other, phone]) {
    await expect(each.button(/^Set \d+$/)).toHaveText(texts.toReversed());
  }
});

test('a message that reaches a locked phone is delivered, and read only once it is unlocked', async ({
  town,
  openPhone,
}) => {
  const { sam, maya } = await aPack(town);
  const [phone, locked] = [await openPhone(sam), await openPhone(maya)];
  await openChat(locked, 'Sam R');
  await openChat(phone, 'Maya K');
  await locked.toBackground();

  await write(phone, 'Rack’s free');
  await expect(phone.text('Delivered')).toBeVisible();
  await expect.poll(locked.notices).toMatchObject([{ body: 'Sam R sent you a message' }]);

  await locked.toForeground();
  await expect(phone.text(/^Read$/)).toBeVisible();
});

test('a long chat has an unread marker, older pages, a way back down and a saved draft', async ({
  town,
  openPhone,
}) => {
  const { sam, maya, conversationId } = await aPack(town);
  await say(maya, conversationId, ...range(1, 71).map(number => `Rep ${number}`));
  await (await sam.connect()).emit('message:read', { conversationId, seq: 68 });
  await clearInbox(sam);
  const phone = await openPhone(sam);

  await expect(phone.tab('Chats, 2')).toBeVisible();
  await openChat(phone, 'Maya K');
  await expect(phone.text('New messages')).toBeVisible();

  await phone.mouse.move(200, 400);
  await expect(async () => {
    await phone.mouse.wheel(0, -800);
    await expect(phone.button('Rep 1')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await phone.button('Jump to the latest').click();
  await expect(phone.button('Rep 70')).toBeInViewport();

  await phone.field('Message').fill('💪'.repeat(1001));
  await expect(phone.text('1,001 / 1,000')).toBeVisible();
  await expect(phone.button('Send')).toBeDisabled();
  await phone.shot('chat/too-long');

  await phone.field('Message').fill('Half a thou');
  await phone.hasStored('Half a thou');
  await phone.relaunch();
  await expect(phone.tab('Chats')).toBeVisible();
  await openChat(phone, 'Maya K');
  await expect(phone.field('Message')).toHaveValue('Half a thou');
});

test('a refused message says why, and can be deleted', async ({ town, openPhone }) => {
  const { sam, maya } = await aPack(town);
  const phone = await openPhone(sam);
  await openChat(phone, 'Maya K');

  await phone.goOffline();
  await write(phone, 'Still on for Friday?');
  await maya.api.removePackmate({ memberId: sam.id });
  await phone.goOnline();

  await expect(phone.text(/^Not sent · You’re no longer packmates/)).toBeVisible();
  await phone.shot('chat/not-sent');
  await phone.button('Delete').click();
  await expect(phone.button('Still on for Friday?')).toBeHidden();
});

test('with the server unreachable, a cold start shows what was cached and then recovers by itself', async ({
  town,
  openPhone,
}) => {
  const { sam, maya, conversationId } = await aPack(town);
  await sam.api.addFavorite({ gymId: (await town.gym()).id });
  const phone = await openPhone(sam);
  await phone.hasStored('Northside Barbell');
  await phone.hasStored('"myReadSeq"');

  await phone.set({ serverReachable: false });
  await phone.relaunch();
  await expect(phone.text('Check-ins and requests need a connection')).toBeVisible();
  await expect(phone.button('Check in at Northside Barbell')).toBeDisabled();
  await phone.openTab('Chats');
  await expect(phone.button(/^Maya K · /)).toBeVisible();

  await say(maya, conversationId, 'Missed me?');
  await phone.set({ serverReachable: true });
  await expect(phone.text('Missed me?')).toBeVisible();
  await expect(phone.text('Offline')).toBeHidden();
});
