import { DAY, POLICIES, POLICY_NAMES } from '@liftkin/domain';
import { outcomeOf, testServer } from '../../../../test/server';
import { SECRETS, stageScene } from '../../../../test/server/scene';
import { JOBS } from '../../jobs';

const world = testServer();

async function tablesHolding(text) {
  const tables = await world.rows(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const holding = [];

  for (const { name } of tables) {
    const found = await world.rows(
      `select from ${name} whole where whole::text ilike $1`,
      `%${text}%`,
    );
    if (found.length > 0) holding.push(name);
  }

  return holding;
}

test('after deletion only a report’s copy holds the name, nothing holds the address, and every list still loads', async () => {
  const scene = await stageScene(world);
  const { vera, packmate, conversationId, session } = scene;
  await world.api.requestCode({ email: vera.email });
  expect(await vera.api.exportMyData()).toMatchObject({
    profile: { email: vera.email },
    messages: [{ body: SECRETS.message }],
    checkIns: [{ gym: 'Northside Barbell' }],
  });
  expect(await tablesHolding(vera.email)).toEqual(['public.credentials']);

  await vera.api.deleteMe();

  expect(await tablesHolding('vera')).toEqual(['public.reports']);
  expect([
    ...(await tablesHolding(vera.email)),
    ...(await tablesHolding(SECRETS.birthDate)),
  ]).toEqual([]);
  expect(await outcomeOf(vera.api.getMe())).toBe('signed_out');
  expect((await packmate.api.listMessages({ id: conversationId })).items).toMatchObject([
    { senderName: 'Deleted member', body: SECRETS.message },
  ]);
  expect((await packmate.api.getSession({ id: session.id })).status).toBe('cancelled');

  for (const { api } of [packmate, scene.asker, scene.asked, scene.skipped, scene.blocked]) {
    const lists = [
      api.getHome(),
      api.discover(),
      api.listPack(),
      api.listSkips(),
      api.listBlocks(),
      api.listRequests({ box: 'incoming' }),
      api.listRequests({ box: 'outgoing' }),
    ];

    expect(JSON.stringify(await Promise.all(lists))).not.toContain(vera.id);
  }
});

test('timed clean-up keeps what is current and takes what has expired', async () => {
  await stageScene(world);
  await world.api.requestCode({ email: 'new@example.com' });
  const tables = ['sign_in_codes', 'sign_ins', 'skips', 'pack_codes', 'check_ins', 'notifications'];

  async function stillFilled() {
    for (const job of Object.values(JOBS)) await job(world.context());
    const contents = await Promise.all(tables.map(table => world.rows(`select from ${table}`)));

    return tables.filter((_table, index) => contents[index].length > 0);
  }

  expect(await stillFilled()).toEqual(tables);
  world.advance(181 * DAY);
  expect(await stillFilled()).toEqual([]);
});

test.each(POLICY_NAMES)('/%s is a plain page with the support address', async name => {
  const page = await (await fetch(`${world.url}/${name}`)).text();

  expect(page).toContain(`<h1>${POLICIES[name].title}</h1>`);
  expect(page).toContain('help@liftkin.example');
});
