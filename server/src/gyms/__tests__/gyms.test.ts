import { HOUR } from '@liftkin/domain';
import { NoopLogger } from 'drizzle-orm';
import { countBy, identity, range } from 'es-toolkit';
import {
  checkInAt,
  everyItem,
  idsOf,
  offset,
  outcomeOf,
  refusalOf,
  testServer,
} from '../../../../test/server';

const world = testServer();

const namesOf = list => (list.items ?? list).map(({ name }) => name);

test('nearby gyms come by distance, in pages, out to 10 km', async () => {
  const town = world.town();
  const { api } = await town.member();
  await Promise.all(
    range(30).map(step => town.gym({ name: `Gym ${step}`, ...offset(town.centre, step * 390) })),
  );

  expect(namesOf(await everyItem(api.searchGyms, town.centre))).toEqual(
    range(26).map(step => `Gym ${step}`),
  );
});

test('name search ignores case, accents, punctuation and word order, and has no wildcards', async () => {
  const town = world.town();
  const { api } = await town.member();
  for (const name of ['Körperformen', 'John & Jane‘s', '100% Fit', 'Mc Fit', 'Große Halle']) {
    await town.gym({ name });
  }

  const searches = {
    korperformen: ['Körperformen'],
    'JANES  john': ['John & Jane‘s'],
    mcfit: ['Mc Fit'],
    grosse: ['Große Halle'],
    '%': ['100% Fit'],
    _: [],
    '\\': [],
  };

  for (const [q, names] of Object.entries(searches)) {
    expect(namesOf(await api.searchGyms({ q }))).toEqual(names);
  }
});

test('a similar name within 150 m is offered in place of a duplicate, and five a day may be added', async () => {
  const town = world.town();
  const { api } = await town.member();
  const add = (name, metres) =>
    api.addGym({ name, addressText: '', ...offset(town.centre, metres) });
  const { id } = await add('iron yard', 0);

  expect(await refusalOf(add('Iron Yard', 62))).toMatchObject({ status: 409, gymId: id });

  const outcomes = await Promise.all(
    range(1, 7).map(step => outcomeOf(add('Iron Yard', step * 2000))),
  );
  expect(countBy(outcomes, identity)).toEqual({ ok: 4, too_often: 2 });
});

test('a check-in needs 300 m, lasts two hours, and is the only one even under simultaneous taps', async () => {
  const town = world.town();
  const member = await town.member();
  const nearby = [await town.gym(), await town.gym()];
  const from = (metres, accuracyM) =>
    checkInAt(member, nearby[0], { ...offset(town.centre, metres), accuracyM });

  expect((await refusalOf(from(500, 10))).message).toMatch(/^You’re 500 m from/);
  expect(await outcomeOf(from(500, 900))).toBe('vague_position');
  expect(await from(100, 10)).toMatchObject({
    endsAt: world.fromNow(2 * HOUR),
    serverTime: world.fromNow(0),
  });

  await Promise.all(range(10).map(tap => checkInAt(member, nearby[tap % 2])));
  expect(
    await world.rows('select from check_ins where member_id = $1 and ended_at is null', member.id),
  ).toHaveLength(1);

  world.advance(2 * HOUR);
  expect(await member.api.getCheckIn()).toEqual({ current: null });
  expect(await outcomeOf(member.api.setCheckInStatus({ status: 'solo' }))).toBe('conflict');
});

test('an unshared check-in does not move its owner’s cell, until it is shared', async () => {
  const town = world.town();
  const [local, visitor] = [
    await town.member(),
    await town.member({ at: offset(town.centre, 30_000) }),
  ];

  await checkInAt(visitor, await town.gym());
  expect(idsOf(await local.api.discover())).toEqual([]);

  await visitor.api.updateMe({ privacy: { shareCheckins: true } });
  expect(idsOf(await local.api.discover())).toEqual([visitor.id]);
});

test('twenty favourites is the most', async () => {
  const town = world.town();
  const { api } = await town.member();

  const outcomes = await Promise.all(
    range(22).map(async () => outcomeOf(api.addFavorite({ gymId: (await town.gym()).id }))),
  );

  expect(countBy(outcomes, identity)).toEqual({ ok: 20, favorites_full: 2 });
});

test('Home, search, a check-in and the gym list take as many queries in a crowd as alone', async () => {
  async function queriesWith(size) {
    const town = world.town();
    const gym = await town.gym();
    const [viewer, ...others] = await town.crowd(size + 1, () => ({
      privacy: { shareCheckins: true },
    }));
    for (const other of others) {
      await checkInAt(other, gym);
      await other.api.sendRequest({ toId: viewer.id });
      await viewer.api.addFavorite({ gymId: (await town.gym()).id });
    }

    const logQuery = jest.spyOn(NoopLogger.prototype, 'logQuery').mockClear();
    await checkInAt(viewer, gym);
    await viewer.api.getHome();
    await viewer.api.searchGyms(town.centre);
    await viewer.api.searchGyms({ q: 'barbell' });
    await viewer.api.listGymMembers({ id: gym.id });

    return logQuery.mock.calls.length;
  }

  const alone = await queriesWith(1);

  expect(alone).toBeGreaterThan(0);
  expect(await queriesWith(15)).toBe(alone);
});
