import { outcomeOf, refusalOf, testServer } from '../../../../test/server';
import { isObscene } from '../decency';

const world = testServer();

test('onboarding advances a step at a time, and then the birth date is fixed', async () => {
  const { api } = await world.town().account();
  const stepAfter = async fields => (await api.updateMe(fields)).onboardingStep;

  expect(await stepAfter({ birthDate: '1999-05-01' })).toBe(1);
  expect(
    await stepAfter({
      displayName: '  Zoe\u0308   M ',
      goal: 'muscle',
      level: 'beginner',
      preferredSlots: ['late', 'morning', 'late'],
    }),
  ).toBe(2);
  expect(await stepAfter({ privacy: {} })).toBe(3);

  expect(await api.getMe()).toMatchObject({
    birthDate: '1999-05-01',
    displayName: 'Zoë M',
    preferredSlots: ['morning', 'late'],
    privacy: { visibility: 'everyone', shareCheckins: false, discoverableBy: 'everyone' },
  });
  expect((await refusalOf(api.updateMe({ birthDate: '1990-01-01' }))).fields).toHaveProperty(
    'birthDate',
  );
  expect((await refusalOf(api.updateMe({ helpsBeginners: true }))).fields).toHaveProperty(
    'helpsBeginners',
  );
});

test('an under-16 date deletes the account, but a slip of the finger does not', async () => {
  const town = world.town();
  const { api, email } = await town.account();

  expect(await outcomeOf(api.updateMe({ birthDate: '2099-01-01' }))).toBe('invalid');
  expect(await outcomeOf(api.updateMe({ birthDate: town.bornAged(15) }))).toBe('under_age');
  expect(await world.rows('select from credentials where email = $1', email)).toEqual([]);
});

test('a 17-year-old starts out findable only at their own gyms', async () => {
  const town = world.town();

  expect(await town.member({ birthDate: town.bornAged(17) })).toMatchObject({
    isMinor: true,
    privacy: { discoverableBy: 'same_gym' },
  });
});

test('an obscene name, bio or gym is refused beside its field', async () => {
  const town = world.town();
  const { api } = await town.member();

  expect((await refusalOf(api.updateMe({ displayName: 'Sh1thead' }))).fields).toHaveProperty(
    'displayName',
  );
  expect((await refusalOf(api.updateMe({ bio: 'motherfucking gains' }))).fields).toHaveProperty(
    'bio',
  );
  expect(
    (await refusalOf(api.addGym({ name: 'Shitty Gym', addressText: '', ...town.centre }))).fields,
  ).toHaveProperty('name');
});

test('real names and gym talk are not taken for obscenity', () => {
  const innocent =
    'Anushka,Annalise,Dick Van Dyke,Dickson,Cummings,Fagan,Fukuda,Harshit,Shital,Pornchai,Slutsky,Wankhede,Cockburn,Scunthorpe Barbell,Penistone Leisure,clean and jerk,assault bike';

  expect(innocent.split(',').filter(isObscene)).toEqual([]);
  expect(
    ['dickhead', 'big dick', 'FUCK', 'bullshit', 'wanker', 'bitches'].filter(
      text => !isObscene(text),
    ),
  ).toEqual([]);
});
