import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@liftkin/domain';
import { countBy, identity, range } from 'es-toolkit';
import {
  befriend,
  idsOf,
  kindsInInbox,
  outcomeOf,
  refusalOf,
  testServer,
} from '../../../../test/server';

const world = testServer();

test('the 20 a day roll over 24 hours, count cancelled requests and spare answers', async () => {
  const [{ api, id }, admirer, last, ...others] = await world.town().crowd(23);
  const lifts = world.fromNow(DAY);
  await api.cancelRequest(await api.sendRequest({ toId: others[0].id }));
  world.advance(HOUR);
  for (const other of others.slice(1)) await api.sendRequest({ toId: other.id });

  expect(await refusalOf(api.sendRequest({ toId: last.id }))).toMatchObject({
    status: 429,
    retryAt: lifts,
  });
  await admirer.api.sendRequest({ toId: id });
  expect(await api.sendRequest({ toId: admirer.id })).toMatchObject({ status: 'accepted' });

  world.advance(23 * HOUR);
  expect(await api.getPackSummary()).toMatchObject({ requestsLeft: 1, nextRequestAt: null });
});

test('nothing reveals a decline, and only the declined one waits', async () => {
  const [asker, decliner] = await world.town().crowd(2);
  const request = await asker.api.sendRequest({ toId: decliner.id });
  await world.server.settled();
  const socket = await asker.connect();

  await decliner.api.declineRequest(request);

  expect(await refusalOf(asker.api.sendRequest({ toId: decliner.id }))).toEqual(
    await refusalOf(asker.api.sendRequest({ toId: randomUUID() })),
  );
  expect(await asker.api.cancelRequest(request)).toMatchObject({ status: 'cancelled' });
  expect([await kindsInInbox(asker), idsOf(await asker.api.discover()), socket.events]).toEqual([
    [],
    [],
    [],
  ]);
  expect(idsOf(await decliner.api.discover())).toEqual([asker.id]);

  world.advance(30 * DAY);
  expect(await outcomeOf(asker.api.sendRequest({ toId: decliner.id }))).toBe('ok');
});

test('removal makes the chat read-only and withdraws invitations, and rejoining reopens the same chat', async () => {
  const town = world.town();
  const [a, b] = await town.crowd(2);
  const conversationId = await befriend(a, b);
  await a.api.createSession({
    gymId: (await town.gym()).id,
    startsAt: world.fromNow(DAY),
    durationMin: 60,
    focus: '',
    inviteeIds: [b.id],
  });
  const socket = await b.connect();

  await a.api.removePackmate({ memberId: b.id });
  expect(await socket.send(conversationId, 'Hello?')).toMatchObject({
    error: { code: 'read_only' },
  });
  expect(idsOf(await b.api.listSessions())).toEqual([]);

  expect(await befriend(a, b)).toBe(conversationId);
  expect(await socket.send(conversationId, 'Hello!')).toMatchObject({ ok: true });
});

test('a pack code reaches a hidden member, and a dead one of any kind looks like a wrong one', async () => {
  const town = world.town();
  const owner = await town.member({ privacy: { visibility: 'hidden', discoverableBy: 'nobody' } });
  const [friend, blocked] = await town.crowd(2);
  await owner.api.block({ memberId: blocked.id });
  const { code } = await owner.api.createPackCode();
  const wrong = await refusalOf(friend.api.lookUpPackCode({ code: 'AAAA AAAA' }));

  expect(await outcomeOf(friend.api.sendRequest({ toId: owner.id }))).toBe('not_found');
  expect(
    await friend.api.lookUpPackCode({
      code: ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(),
    }),
  ).toMatchObject({ id: owner.id });
  expect(await refusalOf(blocked.api.lookUpPackCode({ code }))).toEqual(wrong);

  world.advance(48 * HOUR);
  expect(await refusalOf(friend.api.lookUpPackCode({ code }))).toEqual(wrong);

  const revoked = await owner.api.createPackCode();
  await owner.api.revokePackCode();
  expect(await refusalOf(friend.api.sendRequest({ toId: owner.id, code: revoked.code }))).toEqual(
    wrong,
  );
});

test('guessing pack codes is cut off after ten', async () => {
  const { api } = await world.town().member();

  const outcomes = await Promise.all(
    range(14).map(guess => outcomeOf(api.lookUpPackCode({ code: `GUESS${guess}` }))),
  );

  expect(countBy(outcomes, identity)).toEqual({ not_found: 10, too_often: 4 });
});
