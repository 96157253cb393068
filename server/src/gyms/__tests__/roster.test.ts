import {
  DISCOVERABILITIES,
  exposureTo,
  GOALS,
  HOUR,
  ONLOOKERS,
  VISIBILITIES,
} from '@liftkin/domain';
import { pick, zipObject } from 'es-toolkit';
import { befriend, checkInAt, idsOf, testServer } from '../../../../test/server';
import { JOBS } from '../../jobs';

const world = testServer();

const AXES = {
  visibility: VISIBILITIES,
  shareCheckins: [true, false],
  packmate: [true, false],
  block: ['none', 'by viewer', 'of viewer'],
  status: ['active', 'suspended', 'deleted'],
  sameAgeGroup: [true, false],
};

const combinations = axes =>
  Object.entries(axes).reduce(
    (rows, [axis, values]) => rows.flatMap(row => values.map(value => ({ ...row, [axis]: value }))),
    [{}],
  );

test.each(AXES.visibility)(
  'who is counted and named at a gym, with visibility %s',
  async visibility => {
    const town = world.town();
    const [gym, otherGym] = [await town.gym(), await town.gym()];
    const viewer = await town.member();
    const people = [];

    for (const row of combinations({ ...AXES, visibility: [visibility] })) {
      const member = await town.member({ at: null });
      if (row.packmate) await befriend(member, viewer);
      if (row.block === 'by viewer') await viewer.api.block({ memberId: member.id });
      if (row.block === 'of viewer') await member.api.block({ memberId: viewer.id });
      await checkInAt(member, gym);
      await member.set({
        ...pick(row, ['visibility', 'shareCheckins', 'status']),
        birthDate: town.bornAged(row.sameAgeGroup ? 30 : 17),
      });
      people.push({ ...row, id: member.id });
    }

    const counted = people.filter(
      ({ shareCheckins, packmate, block, status, sameAgeGroup }) =>
        shareCheckins &&
        block === 'none' &&
        status === 'active' &&
        (packmate ? visibility !== 'hidden' : visibility === 'everyone' && sameAgeGroup),
    );

    for (const place of [undefined, otherGym, gym]) {
      if (place) await checkInAt(viewer, place);
      const isThere = place === gym;
      const roster = await viewer.api.listGymMembers({ id: gym.id });

      expect(people.filter(({ id }) => idsOf(roster).includes(id))).toEqual(
        counted.filter(({ packmate }) => packmate || isThere),
      );
      expect(roster.count).toBe(counted.length + Number(isThere));
      expect(
        (await viewer.api.searchGyms(town.centre)).items.find(({ id }) => id === gym.id).count,
      ).toBe(roster.count);
    }
  },
);

test('the app’s preview of how others see you agrees with the server for every setting', async () => {
  const town = world.town();
  const gym = await town.gym();
  const [subject, ...others] = await town.crowd(4);
  const onlookers = zipObject([...ONLOOKERS], others);
  await befriend(onlookers.packmate, subject);
  for (const member of [subject, onlookers.gymGoer]) {
    await member.api.addFavorite({ gymId: gym.id });
    await checkInAt(member, gym);
  }

  for (const privacy of combinations({
    visibility: VISIBILITIES,
    shareCheckins: [true, false],
    discoverableBy: DISCOVERABILITIES,
  })) {
    await subject.api.updateMe({ privacy });

    for (const [onlooker, { api }] of Object.entries(onlookers)) {
      expect(exposureTo(onlooker, privacy)).toMatchObject({
        discover: idsOf(await api.discover()).includes(subject.id),
        checkIn: idsOf(await api.listGymMembers({ id: gym.id })).includes(subject.id),
      });
    }
  }
});

test('packmates lead the list, and a watcher hears of an expiry but nothing of an unshared check-in', async () => {
  const town = world.town();
  const gym = await town.gym();
  const [viewer, quiet] = await town.crowd(2);
  const [stranger, packmate] = await town.crowd(2, index => ({
    goal: GOALS[index],
    privacy: { shareCheckins: true },
  }));
  await befriend(packmate, viewer);
  for (const member of [stranger, packmate]) await checkInAt(member, gym);
  world.advance(HOUR);
  await checkInAt(viewer, gym);
  await world.server.settled();
  const socket = await viewer.connect();
  await socket.emit('watch', { ids: [gym.id] });

  await checkInAt(quiet, gym);
  await world.server.settled();
  expect(idsOf(await viewer.api.listGymMembers({ id: gym.id }))).toEqual([
    packmate.id,
    stranger.id,
  ]);
  expect(socket.events).toEqual([]);

  world.advance(HOUR);
  await JOBS.endExpiredCheckIns(world.context());
  await socket.hearsChange('gyms');
  expect((await viewer.api.getHome()).checkIn).toMatchObject({ othersCount: 0 });
});
