import { expect, test } from './harness';
import { describeTraining, giveBirthDate, join, signInByCode, signUp } from './steps';

const NEW_PHONE = { locationPermission: 'unasked', notificationPermission: 'unasked' } as const;

async function acceptFirstRequest({ api }) {
  const incoming = async () => (await api.listRequests({ box: 'incoming' })).items;
  await expect.poll(incoming).toHaveLength(1);
  await api.acceptRequest((await incoming())[0]);
}

test('a first-time gym-goer is led from sign-up to a first packmate', async ({
  town,
  openPhone,
}) => {
  const helper = await town.member({
    displayName: 'Dan W',
    level: 'advanced',
    helpsBeginners: true,
  });
  const phone = await openPhone(null, NEW_PHONE);

  await signInByCode(town, phone, 'nia@example.com');
  await giveBirthDate(phone, '2001-03-14');
  await describeTraining(phone, 'Nia', 'General fitness', 'Evening');
  await phone.button('Not sure?').click();
  await phone.shot('start/level-quiz');
  for (const answer of ['Under six months', 'I’m still learning', 'I’m not sure']) {
    await phone.option(answer).click();
  }
  await phone.button('Choose beginner').click();
  await expect(phone.option('Happy to help beginners')).toBeHidden();
  await phone.button('Continue').click();
  await join(phone);

  await expect(phone.text('0 of 5 done')).toBeVisible();
  await phone.shot('home/new-beginner');
  await phone.goOffline();
  await phone.button(/^Your first visit/).click();
  await expect(phone.heading('Say that you’re new')).toBeVisible();
  await phone.shot('guide/first-visit');
  await phone.goOnline();
  await phone.button('Back').click();

  await phone.button('Send a pack request').click();
  await phone.button('Use my location').click();
  await expect(phone.group('Dan W')).toContainText('Happy to help beginners');
  await phone.openTab('Home');
  await expect(phone.heading('Happy to help beginners')).toBeVisible();
  await phone.button(/^Dan W/).click();
  await expect(phone.text(/Dan is glad to train with someone new/)).toBeVisible();
  await phone.button('Send pack request').click();
  await phone.button('Back').click();

  await expect(phone.heading('Hear back when they answer')).toBeVisible();
  await phone.shot('sessions/notification-permission');
  await phone.button('Turn on notifications').click();
  await expect(phone.text('1 of 5 done')).toBeVisible();

  await acceptFirstRequest(helper);
  await phone.button(/^Dan W is now in your pack/).click();
  await phone.button('Say hello').click();
  await expect(phone.button(/^Meeting someone new/)).toBeVisible();
  await phone.button(/^I’m fairly new to the gym/).click();
  await phone.shot('chat/openers');
  await phone.button('Send').click();
  await expect(phone.text(/^Sent$/)).toBeVisible();

  await phone.button('Plan a session').click();
  await expect(phone.button('First session · 45 min')).toBeVisible();
});

test('an advanced lifter finds an equal, and is spared the hand-holding', async ({
  town,
  openPhone,
}) => {
  const peer = await town.member({
    displayName: 'Zofia K',
    level: 'advanced',
    styles: ['powerlifting', 'running'],
  });
  await town.member({ displayName: 'Olly', level: 'beginner' });
  const phone = await openPhone(null, { locationPermission: 'unasked' });

  await signUp(town, phone, 'Tomas', 'Strength', 'Advanced', 'Evening', 'Powerlifting');
  await phone.shot('home/new-advanced');
  await phone.button(/^Find your people/).click();
  await phone.button('Use my location').click();
  await expect(phone.group('Olly')).toBeVisible();
  await phone.option('My level').click();
  await expect(
    phone.group('Zofia K').getByRole('img', { name: 'Powerlifting, like you' }),
  ).toBeVisible();
  await expect(phone.group('Olly')).toBeHidden();

  await phone.openTab('Home');
  await expect(phone.heading('Best matches at your level')).toBeVisible();
  await expect(phone.text(/first steps|first visit|beginner|Olly/i)).toHaveCount(0);
  await phone.button(/^Zofia K/).click();
  await phone.button('Send pack request').click();
  await acceptFirstRequest(peer);

  await phone.button('Dismiss').click();
  await phone.button('Message').click();
  await expect(phone.button(/^What does your week look like/)).toBeVisible();
  await expect(phone.button(/^Meeting someone new/)).toBeHidden();
  await phone.button('Plan a session').click();
  await expect(phone.button(/^Heavy squat day/)).toBeVisible();
});

test('a 16-year-old is told whom they will meet, and finds only their own age', async ({
  town,
  openPhone,
}) => {
  const gym = await town.gym();
  for (const [displayName, age] of [
    ['Finn', 17],
    ['Dan', 38],
  ]) {
    const { api } = await town.member({ displayName, birthDate: town.bornAged(age) });
    await api.addFavorite({ gymId: gym.id });
  }
  const phone = await openPhone();

  await signInByCode(town, phone, 'zara@example.com');
  await phone.button(/^Date of birth/).click();
  await phone.pickDate(town.bornAged(16));
  await expect(phone.text('You’ll meet people your own age')).toBeVisible();
  await phone.shot('start/sixteen');
  await phone.button('Continue').click();
  await describeTraining(phone, 'Zara', 'Strength', 'Beginner', 'Evening');
  await phone.button('Continue').click();
  await expect(phone.option('Same gym only')).toBeChecked();
  await join(phone);

  await phone.openTab('Discover');
  await phone.button(/^Save a gym Match/).click();
  await phone.button('Save Northside Barbell').click();
  await phone.button('Back').click();

  await expect(phone.group('Finn')).toBeVisible();
  await expect(phone.group('Dan')).toBeHidden();
});
