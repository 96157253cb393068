import { DAY } from '@liftkin/domain';
import { checkInAt, expect, offset, say, test } from './harness';
import {
  aPack,
  chooseFromMenu,
  describeTraining,
  giveBirthDate,
  join,
  openChat,
  openGym,
  openSettings,
  SHARING,
  signInByCode,
  signUp,
  write,
} from './steps';

test('1. Under-age block', async ({ town, openPhone }) => {
  const phone = await openPhone();
  await signInByCode(town, phone, 'young@example.com');

  await giveBirthDate(phone, town.bornAged(15));
  await expect(phone.heading(/^Were you born on/)).toBeVisible();
  await phone.shot('start/under-age-question');
  await phone.button('Yes, that’s right').click();

  await expect(phone.text(/aged 16 and over, so we have deleted your account/)).toBeVisible();
  await phone.shot('start/under-age');
  expect((await town.db.execute('select from members')).rowCount).toBe(0);
});

test('2. Onboarding is saved', async ({ town, openPhone }) => {
  const phone = await openPhone(null, { timeZone: 'Asia/Tokyo' });
  await phone.shot('start/welcome');
  await signInByCode(town, phone, 'zoe@example.com');
  await expect(phone.heading('When were you born?')).toBeVisible();
  await phone.shot('start/step-1');
  await giveBirthDate(phone, '1999-05-01');
  await describeTraining(phone, 'Zoë M', 'Endurance', 'Advanced', 'Early', 'Late');
  await phone.field('About you (optional)').fill('Marathon in May');
  await phone.hasStored('Marathon in May');

  await phone.relaunch();
  await expect(phone.field('About you (optional)')).toHaveValue('Marathon in May');
  await phone.shot('start/step-2');
  await phone.button('Continue').click();
  await expect(phone.heading('Who can see you?')).toBeVisible();
  await phone.shot('start/step-3');
  await phone.option('Same gym only').click();
  await phone.option('Show my gym check-ins').click();
  await join(phone);

  await phone.relaunch();
  await openSettings(phone, 'Edit profile');
  await expect(phone.field('Display name')).toHaveValue('Zoë M');
  await expect(phone.field('About you (optional)')).toHaveValue('Marathon in May');
  await expect(phone.text(/^Born 1 May 1999/)).toBeVisible();
  for (const option of ['Endurance', 'Advanced', 'Early', 'Late']) {
    await expect(phone.option(option)).toBeChecked();
  }

  await phone.button('Back').click();
  await phone.button(/^Privacy Who/).click();
  await expect(phone.option('Same gym only')).toBeChecked();
  await expect(phone.option('Show my gym check-ins')).toBeChecked();
});

test('3. Member year', async ({ town, openPhone }) => {
  const member = await town.member();
  await member.set({ createdAt: new Date('2024-06-01') });
  const phone = await openPhone(member);

  await openSettings(phone);

  await expect(phone.text('Member since 2024')).toBeVisible();
});

test('4. Check-in distance', async ({ town, openPhone }) => {
  const gym = await town.gym();
  const phone = await openPhone(await town.member(), { position: offset(gym, 500) });
  await openGym(phone, gym.name);

  await phone.button('Check in').click();
  await expect(phone.text(/You’re 500 m from Northside Barbell/)).toBeVisible();
  await phone.shot('gyms/too-far');

  await phone.moveTo(gym, 100);
  await phone.button('Check in').click();
  await expect(phone.text(/^2:00$/)).toBeVisible();
  await phone.shot('gyms/checked-in-unshared');
});

test('5. Hidden user at a gym', async ({ town, openPhone }) => {
  const gym = await town.gym();
  const [a, b] = await town.crowd(2, index => ({ displayName: ['Ana', 'Ben'][index], ...SHARING }));
  await checkInAt(a, gym);
  await checkInAt(b, gym);
  const [phoneA, phoneB] = [await openPhone(a), await openPhone(b)];

  await phoneA.button('See who').click();
  await expect(phoneA.button(/^Ben/)).toBeVisible();

  await openSettings(phoneB, 'Privacy Who');
  await phoneB.option('Hidden').click();

  await expect(phoneA.heading('Nobody to see here yet')).toBeVisible();
  await expect(phoneA.button(/^Ben/)).toBeHidden();
});

test('6. Match score', async ({ town, openPhone }) => {
  const a = await town.member({ level: 'beginner', preferredSlots: ['morning', 'evening'] });
  await town.member({ displayName: 'Ben', level: 'advanced', preferredSlots: ['evening'] });
  const phone = await openPhone(a);

  await phone.openTab('Discover');
  await phone.group('Ben').getByRole('img', { name: 'Match score 70' }).click();

  for (const points of [/^40 \/ 40$/, /^0 \/ 30$/, /^30 \/ 30$/]) {
    await expect(phone.text(points)).toBeVisible();
  }
});

test('7. Mutual requests', async ({ town, openPhone }) => {
  const [phoneA, phoneB] = [await openPhone(), await openPhone()];
  await signUp(town, phoneA, 'Ana', 'Strength', 'Intermediate', 'Evening');
  await signUp(town, phoneB, 'Ben', 'Strength', 'Advanced', 'Evening');
  await phoneB.openTab('Discover');
  await expect(phoneB.heading('Nobody new just now')).toBeVisible();
  await phoneA.openTab('Discover');
  await expect(phoneA.group('Ben').getByRole('img', { name: 'Match score 85' })).toBeVisible();

  await phoneB.relaunch();
  await phoneB.openTab('Discover');
  await phoneB.button('Send pack request').click();
  await expect(phoneA.tab('Pack, 1')).toBeVisible();
  await phoneA.button('Send pack request').click();

  await expect(phoneA.text('You both asked')).toBeVisible();
  await phoneA.button('Say hello').click();
  await expect(phoneA.field('Message')).toBeVisible();

  await phoneB.openTab('Pack');
  await expect(phoneB.button('Message: Ana')).toBeVisible();
  await phoneB.openTab('Chats');
  await expect(phoneB.button(/^Ana · Say hello/)).toBeVisible();
});

for (const relaunches of [false, true]) {
  test(`8. Offline message${relaunches ? ', with a relaunch while offline' : ''}`, async ({
    town,
    openPhone,
  }) => {
    const { sam, maya, conversationId } = await aPack(town);
    await say(maya, conversationId, 'When suits you?');
    const [phone, other] = [await openPhone(sam), await openPhone(maya)];
    await openChat(phone, 'Maya K');
    await openChat(other, 'Sam R');
    await phone.hasStored('"hasOlder"');

    await phone.goOffline();
    await write(phone, 'see you at 6');
    await expect(phone.text(/^Sending$/)).toBeVisible();

    if (relaunches) {
      await phone.relaunch();
      await expect(phone.text('Offline')).toBeVisible();
      await openChat(phone, 'Maya K');
      await expect(phone.button('When suits you?')).toBeVisible();
      await expect(phone.text(/^Sending$/)).toBeVisible();
      await phone.shot('chat/offline');
    }

    await phone.goOnline();
    await expect(phone.text(/^Read$/)).toBeVisible();
    for (const each of [phone, other]) await expect(each.button('see you at 6')).toHaveCount(1);
    expect((await maya.api.listMessages({ id: conversationId })).throughSeq).toBe(2);
  });
}

test('9. Session invite', async ({ town, openPhone }) => {
  const { sam, maya } = await aPack(town);
  await town.gym();
  const [host, invitee] = [await openPhone(sam, { timeZone: 'UTC' }), await openPhone(maya)];
  await expect(invitee.heading('Hi, Maya')).toBeVisible();

  await host.openTab('Sessions');
  await host.button('Plan a session').first().click();
  await host.option('Maya K').click();
  await host.button(/^Start:/).click();
  await host.pickDate(`${town.fromNow(DAY).slice(0, 10)} 18:30`);
  await host.button(/^Gym:/).click();
  await host.inSheet(/^Northside Barbell/).click();
  await host.button('Send invitation').click();
  await expect(host.text('Tomorrow · You host')).toBeVisible();
  await expect(host.button(/^Maya K.*No reply yet/)).toBeVisible();

  await invitee.shot('sessions/banner');
  await invitee.button(/^Sam R invited you to a session/).click();
  await invitee.button('Going').click();

  await expect(host.button(/^Maya K.*Going/)).toBeVisible();
  await expect.poll(invitee.reminders).toHaveLength(1);
});

test('10. Block', async ({ town, openPhone }) => {
  const gym = await town.gym();
  const { sam, maya, conversationId } = await aPack(town, SHARING);
  await checkInAt(sam, gym);
  await checkInAt(maya, gym);
  const [phoneA, phoneB] = [await openPhone(sam), await openPhone(maya)];
  await expect(phoneB.text('1 other here')).toBeVisible();
  await openChat(phoneB, 'Sam R');

  await openChat(phoneA, 'Maya K');
  await chooseFromMenu(phoneA, 'Block Maya');
  await expect(phoneA.heading('Block Maya?')).toBeVisible();
  await phoneA.shot('safety/block');
  await phoneA.inSheet('Block').click();

  await expect(phoneB.heading('This chat isn’t available')).toBeVisible();
  await expect(phoneB.field('Message')).toBeHidden();
  await phoneB.shot('chat/unavailable');
  await phoneB.button('Go back').click();
  expect(await (await maya.connect()).send(conversationId, 'Hello?')).toMatchObject({ ok: false });

  for (const phone of [phoneA, phoneB]) {
    await expect(phone.heading('No chats yet')).toBeVisible();
    await phone.openTab('Discover');
    await expect(phone.heading('Nobody new just now')).toBeVisible();
    await phone.openTab('Home');
    await phone.button('Open gym').click();
    await expect(phone.heading('Nobody to see here yet')).toBeVisible();
  }
});

test('11. Favourite gym', async ({ town, openPhone }) => {
  await town.gym();
  const phone = await openPhone(await town.member());

  await phone.button('Find a gym').click();
  await phone.button('Save Northside Barbell').click();
  await phone.button('Back').click();
  await phone.button('Check in at Northside Barbell').click();

  await expect(phone.text(/^2:00$/)).toBeVisible();
  await expect(phone.text('Not visible')).toBeVisible();
  await phone.shot('home/checked-in-unshared');
  await phone.button('Show me here').click();
  await expect(phone.text(/^Visible$/)).toBeVisible();
});
