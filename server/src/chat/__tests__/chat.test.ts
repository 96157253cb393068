import { randomUUID } from 'node:crypto';
import { DAY } from '@liftkin/domain';
import { range } from 'es-toolkit';
import { befriend, outcomeOf, testServer } from '../../../../test/server';

const world = testServer();

async function aChat() {
  const [a, b] = await world.town().crowd(2);
  const id = await befriend(a, b);

  return { a, b, id, socketA: await a.connect(), socketB: await b.connect() };
}

const seqsOf = ({ items }) => items.map(({ seq }) => seq);

test('a message is stored once however often it is sent, and the other side hears it once', async () => {
  const { b, id, socketA, socketB } = await aChat();
  const messageId = randomUUID();

  const [ack, ...repeats] = await Promise.all(
    range(4).map(() => socketA.send(id, ' see you at 6 ', messageId)),
  );
  await socketA.send(id, 'Or 7');
  await socketB.hears('message:new', ({ body }) => body === 'Or 7');

  expect(ack).toMatchObject({ ok: true, message: { seq: 1, body: 'see you at 6' } });
  expect(repeats).toEqual([ack, ack, ack]);
  expect(socketB.heard('message:new').map(({ seq }) => seq)).toEqual([1, 2]);
  expect(await b.api.getConversation({ id })).toMatchObject({
    unreadCount: 2,
    lastMessage: { body: 'Or 7' },
  });
});

test('an id reused by someone else or in another conversation reveals and changes nothing', async () => {
  const { a, id, socketA, socketB } = await aChat();
  const outsider = await world.town().member();
  const otherId = await befriend(a, outsider);
  const { message } = await socketA.send(id, 'A secret');
  const outsiderSocket = await outsider.connect();

  const acks = [
    await socketB.send(id, 'Mine', message.id),
    await socketA.send(otherId, 'Again', message.id),
    await outsiderSocket.send(id, 'Hi', message.id),
  ];

  expect(acks.map(({ ok }) => ok)).toEqual([false, false, false]);
  expect(JSON.stringify(acks)).not.toContain('secret');
  expect(await a.api.listMessages({ id })).toMatchObject({ items: [message], throughSeq: 1 });
  expect(await outcomeOf(outsider.api.listMessages({ id }))).toBe('not_found');
});

test('1,000 emoji are 1,000 characters', async () => {
  const { id, socketA } = await aChat();

  expect(await socketA.send(id, '💪'.repeat(1000))).toMatchObject({ ok: true });
  expect(await socketA.send(id, '💪'.repeat(1001))).toMatchObject({ error: { code: 'invalid' } });
  expect(await socketA.send(id, ' \n ')).toMatchObject({ error: { code: 'invalid' } });
});

test('history pages back, and a catch-up says how far it reaches', async () => {
  const { b, id, socketA } = await aChat();
  await Promise.all(range(70).map(() => socketA.send(id, 'Rep')));

  const latest = await b.api.listMessages({ id });
  const missed = await b.api.listMessages({ id, after: 5 });

  expect(seqsOf(latest)).toEqual(range(70, 20, -1));
  expect(seqsOf(await b.api.listMessages({ id, cursor: latest.nextCursor }))).toEqual(
    range(20, 0, -1),
  );
  expect(seqsOf(await b.api.listMessages({ id, before: 3 }))).toEqual([2, 1]);
  expect([seqsOf(missed), missed.throughSeq]).toEqual([range(55, 5, -1), 55]);
  expect((await b.api.listMessages({ id, cursor: missed.nextCursor })).throughSeq).toBe(70);
});

test('receipts only move forward, and reading clears the count and the one notification', async () => {
  const { a, b, id, socketA, socketB } = await aChat();
  for (const body of ['One', 'Two']) await socketA.send(id, body);
  expect((await b.api.listNotifications({ unseen: true })).items).toMatchObject([
    { kind: 'message' },
  ]);

  await socketB.emit('message:read', { conversationId: id, seq: 99 });
  await socketB.emit('message:delivered', { conversationId: id, seq: 1 });

  expect(await socketA.hears('message:read')).toEqual({ conversationId: id, userId: b.id, seq: 2 });
  expect((await a.api.getConversation({ id })).people).toMatchObject([
    { deliveredSeq: 2, readSeq: 2 },
  ]);
  expect((await b.api.getConversation({ id })).unreadCount).toBe(0);
  expect((await b.api.listNotifications({ unseen: true })).items).toEqual([]);
});

test('two people with a block in a third’s session see nothing of each other, and only the blocker is told', async () => {
  const town = world.town();
  const [host, blocker, blocked] = await town.crowd(3);
  for (const guest of [blocker, blocked]) await befriend(guest, host);
  await blocker.api.block({ memberId: blocked.id });
  const session = await host.api.createSession({
    gymId: (await town.gym()).id,
    startsAt: world.fromNow(DAY),
    durationMin: 60,
    focus: '',
    inviteeIds: [blocker.id, blocked.id],
  });
  const id = session.conversationId;
  const listening = await blocker.connect();

  await (await blocked.connect()).send(id, 'Unheard');
  await (await host.connect()).send(id, 'Heard');
  await listening.hears('message:new');

  expect(listening.heard('message:new')).toMatchObject([{ body: 'Heard' }]);
  expect(await blocker.api.listMessages({ id, after: 0 })).toMatchObject({
    items: [{ seq: 2 }],
    throughSeq: 2,
  });
  expect(await blocker.api.getConversation({ id })).toMatchObject({
    unreadCount: 1,
    people: [{ id: host.id }],
  });
  expect(await blocker.api.getSession({ id: session.id })).toMatchObject({
    includesBlocked: true,
    invites: [{ userId: blocker.id }],
  });
  expect(await blocked.api.getSession({ id: session.id })).toMatchObject({
    includesBlocked: false,
    invites: [{ userId: blocked.id }],
  });
});
