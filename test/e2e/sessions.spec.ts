import { DAY, MINUTE } from '@liftkin/domain';
import { befriend, expect, test } from './harness';
import { aPack, chooseFromMenu, openChat } from './steps';

async function aSession(town, startsIn = DAY) {
  const { sam, maya } = await aPack(town);
  const session = await sam.api.createSession({
    gymId: (await town.gym()).id,
    startsAt: town.fromNow(startsIn),
    durationMin: 45,
    focus: 'Squat basics',
    inviteeIds: [maya.id],
  });
  await maya.api.replyToSession({ id: session.id, reply: 'going' });

  return { sam, maya, session, link: `liftkin://session/${session.id}` };
}

test('from a chat, a sensible session is three taps', async ({ town, openPhone }) => {
  const { sam, maya } = await aPack(town);
  const [own, shared] = [await town.gym({ name: 'Pulse 24' }), await town.gym()];
  for (const [member, gym] of [
    [sam, own],
    [sam, shared],
    [maya, shared],
  ]) {
    await member.api.addFavorite({ gymId: gym.id });
  }
  const phone = await openPhone(sam);
  await openChat(phone, 'Maya K');

  await phone.button('Plan a session').click();
  await phone.button(/^Squat and bench/).click();
  await phone.button('Send invitation').click();

  await expect(phone.text(/18:00–19:15$/)).toBeVisible();
  await phone.button('Add to calendar').click();
  await expect
    .poll(phone.calendar)
    .toMatchObject([{ title: 'Squat and bench', location: 'Northside Barbell, 14 Foundry Lane' }]);

  await phone.button('Back').click();
  await expect(phone.button(/Squat and bench 18:00 · Northside Barbell/)).toBeVisible();
});

test('moving a session asks again, and cancelling it takes the reminder off the phone', async ({
  town,
  openPhone,
}) => {
  const { sam, maya, link } = await aSession(town);
  const [host, guest] = [await openPhone(sam), await openPhone(maya)];
  await expect.poll(guest.reminders).toHaveLength(1);
  await host.openLink(link);

  await chooseFromMenu(host, 'Change session');
  await host.button(/^Start:/).click();
  await host.pickDate(`${town.fromNow(3 * DAY).slice(0, 10)} 07:00`);
  await host.shot('sessions/edit');
  await host.button('Save').click();
  await guest.button(/^Sam R changed a session/).click();
  await guest.button('Going').click();
  await expect(host.text('2 of 2')).toBeVisible();
  await expect.poll(guest.reminders).toMatchObject([{ body: 'Your session starts at 07:00' }]);

  await chooseFromMenu(host, 'Cancel session');
  await expect(host.heading('Cancel this session?')).toBeVisible();
  await host.shot('sessions/cancel');
  await host.inSheet('Cancel session').click();

  await expect(guest.text('Cancelled · Sam hosts')).toBeVisible();
  await expect.poll(guest.reminders).toEqual([]);
  await guest.shot('sessions/cancelled');
  await guest.button('Same again next week').click();
  await expect(guest.option('Sam R')).toBeChecked();
  await expect(guest.button(/^Start: .*07:00$/)).toBeVisible();
});

test('near the start, one tap says that you are running late, and the host can invite more', async ({
  town,
  openPhone,
}) => {
  const { sam, maya, session, link } = await aSession(town, 20 * MINUTE);
  await befriend(await town.member({ displayName: 'Ade W' }), sam);
  const phone = await openPhone(sam, { tappedLink: link });

  await phone.button('Invite').click();
  await phone.option('Ade W').click();
  await phone.shot('sessions/invite');
  await phone.button('Send invitation').click();
  await expect(phone.button(/^Ade W.*No reply yet/)).toBeVisible();

  await phone.button('Running late').click();
  await expect(phone.text(/^Sent$/)).toBeVisible();
  const { items } = await maya.api.listMessages({ id: session.conversationId });
  expect(items[0].body).toMatch(/running a few minutes late/);
});

test('in the background a notification goes to the tray, and Activity keeps it', async ({
  town,
  openPhone,
}) => {
  const { sam, maya, session } = await aSession(town);
  const phone = await openPhone(sam);
  await expect.poll(phone.reminders).toHaveLength(1);
  await phone.toBackground();

  await maya.api.replyToSession({ id: session.id, reply: 'declined' });
  await phone.tapNotice('Maya K can’t make your session');
  await phone.toForeground();
  await expect(phone.button(/^Maya K.*Can’t go/)).toBeVisible();

  await phone.button('Back').click();
  await phone.button('Activity').click();
  await expect(phone.button(/^Maya K can’t make your session/)).toBeVisible();
});
