import { cellAt, cellCentre, DAY, lastBirthDateAged, MINUTE } from '@liftkin/domain';
import fc from 'fast-check';
import {
  checkInAt,
  everyItem,
  idsOf,
  offset,
  outcomeOf,
  testServer,
} from '../../../../test/server';
import { JOBS } from '../../jobs';
import { daysAfter } from '../../time';

const world = testServer();

test('moving anywhere inside a cell changes no byte that anyone else receives', async () => {
  const town = world.town();
  const centre = cellCentre(cellAt(town.centre));
  const mover = await town.member({ at: centre });
  const onlookers = await town.crowd(5, index => ({
    at: offset(centre, [0, 1900, 4900, 9800, 10_400][index]),
  }));

  const received = async () =>
    JSON.stringify(
      await Promise.all(
        onlookers.flatMap(({ api }) => [
          api.getMember({ id: mover.id }),
          ...[0.2, 2, 5, 10].map(maxKm => api.discover({ maxKm })),
        ]),
      ),
    );
  const before = await received();
  const metres = fc.integer({ min: -495, max: 495 });

  expect(before).toContain(mover.id);
  await fc.assert(
    fc.asyncProperty(metres, metres, async (north, east) => {
      await mover.api.setArea(offset(centre, north, east));
      expect(await received()).toBe(before);
    }),
    {
      seed: 3,
      numRuns: 8,
      unbiased: true,
      examples: [
        [495, 495],
        [-495, -495],
      ],
    },
  );
});

test('adults and 16–17s never meet, until a birthday', async () => {
  const town = world.town();
  const gym = await town.gym();
  const privacy = { discoverableBy: 'everyone', shareCheckins: true };
  const adult = await town.member({ privacy });
  const minor = await town.member({
    privacy,
    birthDate: lastBirthDateAged(18, daysAfter(world.now, 1)),
  });

  for (const member of [adult, minor]) {
    await member.api.addFavorite({ gymId: gym.id });
    await checkInAt(member, gym);
  }

  for (const [{ api }, other] of [
    [adult, minor],
    [minor, adult],
  ]) {
    const { code } = await other.api.createPackCode();

    expect(idsOf(await api.discover())).toEqual([]);
    expect(await api.listGymMembers({ id: gym.id })).toMatchObject({ items: [], count: 1 });
    expect(await outcomeOf(api.getMember({ id: other.id }))).toBe('not_found');
    expect(await outcomeOf(api.lookUpPackCode({ code }))).toBe('not_found');
    expect(await outcomeOf(api.sendRequest({ toId: other.id, code }))).toBe('not_found');
  }

  world.advance(DAY);
  expect(idsOf(await adult.api.discover())).toEqual([minor.id]);
});

test('pages neither repeat nor drop anyone while cards are skipped and requested', async () => {
  const [{ api }] = await world.town().crowd(30);
  const everyone = idsOf(await everyItem(api.discover));

  const first = await api.discover();
  await api.skip({ memberId: first.items[19].id });
  await api.sendRequest({ toId: first.items[0].id });
  const second = await api.discover({ cursor: first.nextCursor });

  expect([...idsOf(first), ...idsOf(second)]).toEqual(everyone);
});

test('a skip lasts 30 days, and someone who stays away that long leaves until they return', async () => {
  const town = world.town();
  const [viewer, skipped, absent] = await town.crowd(3);
  await viewer.api.skip({ memberId: skipped.id });

  world.advance(30 * DAY - MINUTE);
  await Promise.all([viewer.api.getMe(), skipped.api.getMe()]);
  expect(idsOf(await viewer.api.discover())).toEqual([absent.id]);
  expect(idsOf(await viewer.api.listSkips())).toEqual([skipped.id]);

  world.advance(MINUTE);
  await JOBS.eraseIdleCells(world.context());
  expect(idsOf(await viewer.api.discover())).toEqual([skipped.id]);
  expect((await absent.api.getMe()).hasArea).toBe(false);

  await absent.api.setArea(town.centre);
  expect(idsOf(await viewer.api.discover())).toContain(absent.id);
});
