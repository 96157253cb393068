import {
  cellAt,
  DISTANCE_BANDS,
  distanceBand,
  GOALS,
  LEVELS,
  metresBetweenCells,
  scoreMatch,
  SLOTS,
} from '@liftkin/domain';
import { range, sortBy, zipObject } from 'es-toolkit';
import fc from 'fast-check';
import { apiClient, everyItem, offset, testServer } from '../../../../test/server';
import { startSignIn } from '../../auth/signIns';
import * as table from '../../db/schema';
import { signatureOf } from '../../members/signature';
import { daysAfter, daysBefore } from '../../time';

const world = testServer();

const mostly = (usual, ...others) =>
  fc.constantFrom(...Array(3 * others.length).fill(usual), ...others);

const person = (reachM, alike) =>
  fc.record({
    goal: fc.constantFrom(...(alike ? GOALS.slice(0, 2) : GOALS)),
    level: fc.constantFrom(...(alike ? LEVELS.slice(1) : LEVELS)),
    preferredSlots: fc.subarray(alike ? SLOTS.slice(0, 2) : [...SLOTS], { minLength: 1 }),
    helpsBeginners: fc.boolean(),
    shareCheckins: fc.boolean(),
    visibility: mostly('everyone', 'pack', 'hidden'),
    discoverableBy: mostly('everyone', 'same_gym', 'nobody'),
    age: mostly(30, 17),
    standing: mostly('active', 'suspended', 'idle', 'onboarding', 'no area'),
    tie: mostly(
      'none',
      'skipped',
      'skip expired',
      'blocked',
      'blocker',
      'asked',
      'asker',
      'packmate',
      'declined viewer',
    ),
    favorite: mostly(null, 0, 1),
    checkedInAt: mostly(null, 0, 1),
    north: fc.integer({ min: -reachM, max: reachM }),
    east: fc.integer({ min: -reachM, max: reachM }),
    id: fc.uuid(),
  });

const filters = fc.record(
  {
    goal: fc.subarray([...GOALS]),
    level: fc.subarray([...LEVELS]),
    band: fc.subarray([...DISTANCE_BANDS]),
    maxKm: fc.integer({ min: 1, max: 12 }),
    sharedTimes: fc.boolean(),
    helpsBeginners: fc.boolean(),
  },
  { requiredKeys: [] },
);

/** The rules as they are written, applied to everyone in turn. */
function bruteForce(
  me,
  others,
  { goal = [], level = [], band = [], maxKm = 10, sharedTimes, helpsBeginners },
) {
  const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);

  const candidates = others.flatMap(other => {
    const { score, sharedSlots } = scoreMatch(me, other);
    const apart =
      me.cell === null || other.cell === null ? Infinity : metresBetweenCells(me.cell, other.cell);
    const metres = apart <= 10_000 ? apart : Infinity;
    const sharesGym = me.favorite !== null && me.favorite === other.favorite;
    const beside =
      me.checkedInAt !== null && me.checkedInAt === other.checkedInAt && other.shareCheckins;

    const fits =
      ['active', 'no area'].includes(other.standing) &&
      ['none', 'skip expired'].includes(other.tie) &&
      other.age === me.age &&
      other.visibility === 'everyone' &&
      (other.discoverableBy === 'everyone' ||
        (other.discoverableBy === 'same_gym' && (sharesGym || beside))) &&
      (metres === Infinity
        ? sharesGym
        : metres <= maxKm * 1000 && allows(band, distanceBand(metres))) &&
      score >= 30 &&
      allows(goal, other.goal) &&
      allows(level, other.level) &&
      (!sharedTimes || sharedSlots.length > 0) &&
      (!helpsBeginners || other.helpsBeginners);

    return fits ? { id: other.id, score, metres } : [];
  });

  return sortBy(candidates, [each => -each.score, 'metres', 'id']).map(({ id, score, metres }) => [
    id,
    score,
    distanceBand(metres),
  ]);
}

async function store(town, [me, ...others]) {
  const { db, now } = world;
  const [later, earlier] = [daysAfter(now, 1), daysBefore(now, 31)];
  const gyms = [await town.gym(), await town.gym()];
  const [{ id: conversationId }] = await db
    .insert(table.conversations)
    .values({ kind: 'direct', openedAt: now })
    .returning();
  const insert = (into, rows) => rows.length > 0 && db.insert(into).values(rows);
  const everyone = [me, ...others];

  await insert(
    table.members,
    everyone.map(each => ({
      ...each,
      displayName: 'Lifter',
      signature: signatureOf(each),
      birthDate: town.bornAged(each.age),
      status: each.standing === 'suspended' ? 'suspended' : 'active',
      onboardingStep: each.standing === 'onboarding' ? 2 : 3,
      createdAt: earlier,
      lastActiveAt: each.standing === 'idle' ? earlier : now,
    })),
  );

  const atGyms = field =>
    everyone
      .filter(each => each[field] !== null)
      .map(each => ({
        memberId: each.id,
        gymId: gyms[each[field]].id,
        createdAt: now,
        startedAt: now,
        endsAt: later,
      }));
  await insert(table.favoriteGyms, atGyms('favorite'));
  await insert(table.checkIns, atGyms('checkedInAt'));

  const tie = (name, into, row) =>
    insert(
      into,
      others.filter(other => other.tie === name).map(({ id }) => ({ createdAt: now, ...row(id) })),
    );
  await tie('skipped', table.skips, id => ({ memberId: me.id, skippedId: id, until: later }));
  await tie('skip expired', table.skips, id => ({ memberId: me.id, skippedId: id, until: now }));
  await tie('blocked', table.blocks, id => ({ blockerId: me.id, blockedId: id }));
  await tie('blocker', table.blocks, id => ({ blockerId: id, blockedId: me.id }));
  await tie('asked', table.packRequests, id => ({ fromId: me.id, toId: id }));
  await tie('asker', table.packRequests, id => ({ fromId: id, toId: me.id }));
  await tie('declined viewer', table.packWaits, id => ({
    memberId: me.id,
    otherId: id,
    until: later,
  }));
  await tie('packmate', table.packLinks, id => ({
    ...zipObject(['memberA', 'memberB'], [id, me.id].sort()),
    conversationId,
    mutual: false,
    since: now,
  }));
}

const PLACES = {
  'in Europe': { lat: 48, lng: 11 },
  'across the 180th meridian': { lat: -17, lng: 180 },
  'at 70°N': { lat: 70, lng: 19 },
};
const CROWDS = {
  sparse: [40, 11_000, false],
  mixed: [400, 11_000, false],
  crowded: [900, 3500, true],
};
const CASES = Object.keys(PLACES)
  .flatMap(place => Object.keys(CROWDS).map(crowd => ({ place, crowd })))
  .map((each, number) => ({ ...each, number }));

test.each(CASES)(
  'Discover equals a brute-force reading of the rules: $crowd, $place',
  async ({ place, crowd, number }) => {
    const [size, reachM, alike] = CROWDS[crowd];
    const town = world.town(PLACES[place]);
    let compared = 0;

    for (const seed of range(4).map(run => number * 10 + run)) {
      const [first, ...rest] = fc.sample(person(reachM, alike), {
        seed,
        numRuns: size,
        unbiased: true,
      });
      const viewer = {
        ...first,
        standing: seed % 4 === 3 ? 'no area' : 'active',
        favorite: seed % 2 ? 0 : null,
        north: 0,
        east: 0,
      };
      const [me, ...others] = [viewer, ...rest].map(each => ({
        ...each,
        cell:
          each.standing === 'no area' ? null : cellAt(offset(town.centre, each.north, each.east)),
      }));

      await world.rows('truncate members cascade');
      await store(town, [me, ...others]);
      const { accessToken } = await startSignIn(world.context(), me.id);
      const api = apiClient(world.url, () => accessToken);

      for (const chosen of [{}, ...fc.sample(filters, { seed, numRuns: 5 })]) {
        const cards = await everyItem(api.discover, chosen);

        expect(cards.map(card => [card.id, card.match.score, card.distanceBand])).toEqual(
          bruteForce(me, others, chosen),
        );
        compared += cards.length;
      }
    }

    expect(compared).toBeGreaterThan(size / 10);
  },
);
