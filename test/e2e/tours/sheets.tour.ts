import { DAY } from '@liftkin/domain';
import { expect, test } from '../harness';
import { aPack, clearInbox } from '../steps';

/** Taps each button in turn, takes a picture of the sheet that opens, and closes it. */
async function peek(phone, name, ...buttons) {
  for (const button of buttons) await phone.button(button).last().click();
  await expect(phone.button('Close')).toBeVisible();
  await phone.shot(`sheets/${name}`);
  await phone.button('Close').click();
}

async function confirmation(phone, name, menu, action) {
  await phone.button(menu).click();
  await phone.inSheet(action).click();
  await expect(phone.getByRole('dialog').getByRole('heading', { name: /\?$/ })).toBeVisible();
  await peek(phone, name);
}

test('the sheets under My profile', async ({ town, openPhone }) => {
  const phone = await openPhone(await town.member({ email: 'sam@example.com' }));

  await peek(phone, 'photo', 'My profile', 'Edit profile', /^Add a photo/);
  await phone.field('Display name').fill('Sammy');
  await peek(phone, 'discard', 'Back');
  await peek(phone, 'sign-out-everywhere', 'Save', /^Account and data/, /^Sign out everywhere/);
  await peek(phone, 'delete-account', 'Delete account', 'Delete my account');
});

test('the menus about people', async ({ town, openPhone }) => {
  const { sam } = await aPack(town);
  await sam.api.block({ memberId: (await town.member({ displayName: 'Brad M' })).id });
  const phone = await openPhone(sam);

  await peek(phone, 'blocked-menu', 'My profile', /^Privacy Who/, 'Blocked', /^Options for/);
  await confirmation(phone, 'unblock', /^Options for/, 'Unblock');
  await phone.openLink('liftkin://pack/members');
  await peek(phone, 'packmate-menu', 'More: Maya K');
  await peek(phone, 'safety-menu', /^Maya K/, 'More options');
});

test('the menus of Discover and a session', async ({ town, openPhone }) => {
  const { sam, maya } = await aPack(town);
  const { id } = await maya.api.createSession({
    gymId: (await town.gym()).id,
    startsAt: town.fromNow(DAY),
    durationMin: 45,
    focus: 'Squat basics',
    inviteeIds: [sam.id],
  });
  await clearInbox(sam);
  const phone = await openPhone(sam);

  await phone.openTab('Discover');
  await peek(phone, 'discover-menu', 'More options');
  await phone.openLink(`liftkin://session/${id}`);
  await expect(phone.button('Going')).toBeVisible();
  await peek(phone, 'session-menu', 'More options');
  await confirmation(phone, 'leave-session', 'More options', 'Leave session');
});

test('the recovery screen after a crash', async ({ town, openPhone }) => {
  const phone = await openPhone();
  await phone.route(/\/home$/, call => call.fulfill({ json: {} }));
  await phone.set({ signInWith: (await town.member()).tokens });

  await expect(phone.heading('We dropped the bar')).toBeVisible();
  await phone.shot('sheets/crash');
  expect(phone.consoleProblems.splice(0)).not.toEqual([]);
});
