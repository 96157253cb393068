import { DAY } from '@liftkin/domain';
import { checkIns, members, messages, sessions } from '../../../server/src/db/schema';
import { JOBS } from '../../../server/src/jobs';
import { apiClient, everyItem, testServer } from '../../../test/server';
import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins';
import { TOWN_CENTRE } from '../../town';
import { seedTown } from '../seedTown';

const world = testServer();

async function signInAll() {
  const [beginner, lifter, teenager, moderator] = await Promise.all(
    TEST_LOGINS.map(async ({ email }) => {
      const { accessToken } = await world.api.signInWithPassword({
        email,
        password: TEST_PASSWORD,
      });
      return apiClient(world.url, () => accessToken);
    }),
  );

  return { beginner, lifter, teenager, moderator };
}

const countRows = () =>
  Promise.all([members, checkIns, sessions, messages].map(table => world.db.$count(table)));

async function expectLivelyTown({ beginner, teenager }) {
  const { items: gyms } = await beginner.searchGyms(TOWN_CENTRE);

  expect(gyms[0]).toMatchObject({ name: 'Northside Barbell', favorite: true, count: 5 });
  expect((await everyItem(beginner.discover)).length).toBeGreaterThan(40);
  expect((await beginner.listSessions()).items).not.toHaveLength(0);
  expect(await teenager.getMe()).toMatchObject({ isMinor: true });
  expect(await everyItem(teenager.discover)).toHaveLength(10);
}

beforeAll(() => seedTown(world.context()));

test('each test login finds a town that suits it', async () => {
  const logins = await signInAll();

  await expectLivelyTown(logins);
  expect(await logins.beginner.getPackSummary()).toMatchObject({
    size: 3,
    incoming: 2,
    outgoing: 1,
  });
  expect((await logins.beginner.listConversations()).items[0].unreadCount).toBe(2);
  expect(await logins.lifter.getMe()).toMatchObject({ level: 'advanced', memberSince: 2024 });
  expect((await logins.moderator.listReports()).count).toBe(3);
});

test('seeding again adds nothing', async () => {
  const before = await countRows();

  await seedTown(world.context());

  expect(await countRows()).toEqual(before);
});

test('a year on the town is lively again, and the developer’s changes stand', async () => {
  const { beginner } = await signInAll();
  const hannah = (await beginner.listPack()).items.find(
    ({ displayName }) => displayName === 'Hannah Price',
  );
  await beginner.updateMe({ displayName: 'Samantha' });
  await beginner.removePackmate({ memberId: hannah.id });

  world.advance(365 * DAY);
  for (const job of Object.values(JOBS)) await job(world.context());
  await seedTown(world.context());

  const logins = await signInAll();
  await expectLivelyTown(logins);
  expect(await logins.beginner.getMe()).toMatchObject({ displayName: 'Samantha' });
  expect(await logins.beginner.getPackSummary()).toMatchObject({ size: 2 });
});
