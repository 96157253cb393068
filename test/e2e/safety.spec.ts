import { expect, say, test } from './harness';
import { aPack, clearInbox, openChat, openSettings } from './steps';

async function decide(phone, action, reason) {
  await phone.button(action).first().click();
  await phone.inSheet(reason).click();
  await phone.shot(`admin/${action.toLowerCase()}`);
  await phone.inSheet(action).click();
}

test('a reported message reaches a moderator, who warns, suspends and unsuspends', async ({
  town,
  openPhone,
}) => {
  const { sam, maya, conversationId } = await aPack(town);
  await say(maya, conversationId, 'Hello', 'Buy my plan');
  await clearInbox(sam);
  const [reporter, offender] = [await openPhone(sam), await openPhone(maya)];

  await openChat(reporter, 'Maya K');
  await reporter.button('Buy my plan').hover();
  await reporter.mouse.down();
  await expect(reporter.inSheet('Copy')).toBeVisible();
  await reporter.mouse.up();
  await reporter.shot('chat/message-menu');
  await reporter.inSheet('Report message').click();
  await reporter.option('Spam').click();
  await reporter.shot('safety/report');
  await reporter.button('Send report').click();
  await expect(reporter.button('Block Maya')).toBeVisible();
  await reporter.shot('safety/report-sent');

  const moderator = await openPhone(await town.moderator({ displayName: 'Morgan H' }));
  await openSettings(moderator, 'Admin');
  await expect(moderator.group('Maya K')).toContainText('HelloMaya K');
  await decide(moderator, 'Warn', 'No selling or advertising');
  await expect(moderator.heading('The queue is clear')).toBeVisible();
  await moderator.shot('admin/empty');

  await expect(offender.text('No selling or advertising')).toBeVisible();
  await offender.shot('safety/warning');
  await offender.button('I understand').click();

  await sam.api.reportMember({ targetUserId: maya.id, reason: 'spam' });
  await moderator.button('Back').click();
  await moderator.button(/^Admin/).click();
  await expect(moderator.text(/^Warned · by Morgan H/)).toBeVisible();
  await decide(moderator, 'Suspend', 'Repeated spam');
  await expect(offender.text(/“Repeated spam”.*help@liftkin.example/)).toBeVisible();
  await offender.shot('safety/suspended');

  await moderator.button('Decisions').click();
  await decide(moderator, 'Unsuspend', 'Appeal upheld');
  await expect(moderator.text(/^Unsuspended · by/)).toBeVisible();
  await moderator.shot('admin/decisions');
});

test('a member downloads their data and deletes their account', async ({ town, openPhone }) => {
  const { sam, maya, conversationId } = await aPack(town);
  await say(maya, conversationId, 'My number is 555');
  await clearInbox(sam);
  const [staying, leaving] = [await openPhone(sam), await openPhone(maya)];
  await openChat(staying, 'Maya K');
  await expect(staying.button('My number is 555')).toBeVisible();

  await openSettings(leaving, 'Account and data', 'Download my data');
  await expect.poll(leaving.shared).toMatchObject([{ text: expect.stringContaining(maya.email) }]);
  await leaving.shot('profile/account');

  await leaving.button('Delete account').click();
  await leaving.option('Erase the text').click();
  await leaving.shot('profile/delete');
  await leaving.button('Delete my account').click();
  await leaving.button('Delete for good').click();

  await expect(leaving.text(/^Your account has been deleted/)).toBeVisible();
  await expect(staying.button('Deleted member')).toBeVisible();
  await expect(staying.button('This message was erased')).toBeVisible();
});
