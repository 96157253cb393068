import { DAY, MINUTE } from '@liftkin/domain';
import sharp from 'sharp';
import {
  befriend,
  checkInAt,
  idsOf,
  outcomeOf,
  refusalOf,
  testServer,
} from '../../../../test/server';
import { JOBS } from '../../jobs';

const world = testServer();

beforeEach(() => world.rows('delete from reports'));

const report = ({ api }, target, fields) =>
  api.reportMember({ targetUserId: target.id, reason: 'spam', ...fields });

test('the queue keeps each person’s reports together, with harassment and minors first', async () => {
  const town = world.town();
  const { api } = await town.moderator();
  const [reporter, spammer, bully] = await town.crowd(3);
  const [teen, otherTeen] = await town.crowd(2, () => ({ birthDate: town.bornAged(16) }));

  for (const [from, about, reason] of [
    [reporter, spammer, 'spam'],
    [reporter, bully, 'spam'],
    [teen, otherTeen, 'fake'],
    [reporter, bully, 'harassment'],
  ]) {
    await report(from, about, { reason });
    world.advance(MINUTE);
  }

  const { items, count } = await api.listReports();
  expect([count, items.map(({ target }) => target.id)]).toEqual([
    4,
    idsOf([bully, bully, otherTeen, spammer]),
  ]);
});

test('a report keeps the message and its neighbours, even after their sender erases them', async () => {
  const town = world.town();
  const { api } = await town.moderator();
  const [reporter, bully] = await town.crowd(2);
  const conversationId = await befriend(reporter, bully);
  await (await reporter.connect()).send(conversationId, 'Please stop');
  const { message } = await (await bully.connect()).send(conversationId, 'No');

  await report(reporter, bully, { messageId: message.id });
  await bully.api.deleteMe({ eraseMessages: true });

  expect((await api.listReports()).items[0].evidence.messages).toMatchObject([
    { from: 'reporter', body: 'Please stop', reported: false },
    { from: 'target', body: 'No', reported: true },
  ]);
});

test('the first decision wins, a warning waits to be acknowledged, and nobody judges themselves', async () => {
  const town = world.town();
  const [first, second, accused] = [
    await town.moderator(),
    await town.moderator(),
    await town.moderator(),
  ];
  const { id } = await report(await town.member(), accused);
  const warn = ({ api }) =>
    outcomeOf(api.resolveReport({ id, action: 'warn', reason: 'No adverts' }));

  expect([idsOf(await accused.api.listReports()), await warn(accused)]).toEqual([
    [],
    'not_allowed',
  ]);
  expect((await Promise.all([warn(first), warn(second)])).sort()).toEqual(['conflict', 'ok']);
  expect((await accused.api.getMe()).warnings).toEqual(['No adverts']);

  await accused.api.acknowledgeWarnings();
  expect((await accused.api.getMe()).warnings).toEqual([]);
});

test('a suspension acts at once, says why, cancels hosted sessions and can be lifted', async () => {
  const town = world.town();
  const { api } = await town.moderator({ displayName: 'Morgan' });
  const [member, packmate] = await town.crowd(2);
  await befriend(member, packmate);
  const session = await member.api.createSession({
    gymId: (await town.gym()).id,
    startsAt: world.fromNow(DAY),
    durationMin: 60,
    focus: '',
    inviteeIds: [packmate.id],
  });
  const socket = await member.connect();
  world.advance(MINUTE);

  await api.resolveReport({
    ...(await report(packmate, member)),
    action: 'suspend',
    reason: 'Threats',
  });

  await socket.closed;
  expect(await refusalOf(world.api.refreshTokens(member.tokens))).toMatchObject({
    status: 403,
    message: expect.stringMatching(/Threats.*help@liftkin.example/),
  });
  expect(idsOf(await packmate.api.listPack())).toEqual([]);
  expect(await packmate.api.getSession({ id: session.id })).toMatchObject({
    status: 'cancelled',
    host: null,
  });
  expect((await api.listDecisions()).items[0]).toMatchObject({
    action: 'suspend',
    reason: 'Threats',
    moderatorName: 'Morgan',
    createdAt: world.fromNow(0),
  });

  await api.moderateMember({ id: member.id, action: 'unsuspend', reason: 'Appeal' });
  expect(idsOf(await packmate.api.listPack())).toEqual([member.id]);
});

test('removing a photo takes it off the server, and leaves the report’s copy until that expires', async () => {
  const town = world.town();
  const { api } = await town.moderator();
  const [member, reporter] = await town.crowd(2);
  const jpeg = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const { photoUrl } = await member.api.setPhoto({ photo: new Blob([jpeg]) });
  await report(reporter, member);
  const [{ id, evidence }] = (await api.listReports()).items;
  const statuses = () =>
    Promise.all([photoUrl, evidence.photoUrl].map(async url => (await fetch(url)).status));

  await api.resolveReport({ id, action: 'remove_photo', reason: 'Unsuitable' });
  expect(await statuses()).toEqual([404, 200]);

  world.advance(366 * DAY);
  await JOBS.purgeReports(world.context());
  expect(await statuses()).toEqual([404, 404]);
});

test('a hidden gym leaves search and Home, ends its check-ins, and can come back', async () => {
  const town = world.town();
  const { api } = await town.moderator();
  const member = await town.member();
  const gym = await town.gym();
  await member.api.addFavorite({ gymId: gym.id });
  await checkInAt(member, gym);

  await api.resolveReport({
    ...(await member.api.reportGym({ gymId: gym.id, reason: 'fake' })),
    action: 'hide_gym',
    reason: 'A lay-by',
  });
  expect(idsOf(await member.api.searchGyms(town.centre))).toEqual([]);
  expect(await member.api.getHome()).toMatchObject({ checkIn: null, favorites: [] });

  await api.moderateGym({ id: gym.id, action: 'unhide_gym', reason: 'It is real' });
  expect(await member.api.getHome()).toMatchObject({ checkIn: null, favorites: [{ id: gym.id }] });
});
