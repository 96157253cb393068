import { chunk, countBy, identity, range } from 'es-toolkit';
import { befriend, idsOf, kindsInInbox, outcomeOf, testServer } from '../../../../test/server';

const world = testServer();

const ask = (from, to) => from.api.sendRequest({ toId: to.id });
const stateOf = async (viewer, { id }) => (await viewer.api.getMember({ id })).relation.state;

async function pairs(count) {
  const made = [];
  for (const batch of chunk(range(count), 20)) {
    made.push(...(await world.town().crowd(2 * batch.length, () => ({ at: null }))));
  }

  return chunk(made, 2);
}

test('200 crossed pairs each end with one link, one conversation and one notification a person', async () => {
  const crossing = await pairs(200);

  const answers = await Promise.all(crossing.map(([a, b]) => Promise.all([ask(a, b), ask(b, a)])));

  const tallies = await world.rows(
    `select
       (select count(*)::int from pack_links where m in (member_a, member_b) and mutual) as links,
       (select count(*)::int from participants where member_id = m) as conversations,
       (select count(*)::int from notifications where member_id = m and kind = 'request_accepted') as accepted,
       (select count(*)::int from pack_requests where from_id = m and status = 'pending') as pending
     from unnest($1::uuid[]) m`,
    idsOf(crossing.flat()),
  );

  expect(tallies).toEqual(Array(400).fill({ links: 1, conversations: 1, accepted: 1, pending: 0 }));
  expect(countBy(answers.flat(), ({ status }) => status)).toEqual({ pending: 200, accepted: 200 });
});

test('40 simultaneous sends leave exactly 20', async () => {
  const [sender, ...others] = await world.town().crowd(41);

  const outcomes = await Promise.all(others.map(other => outcomeOf(ask(sender, other))));

  expect(countBy(outcomes, identity)).toEqual({ ok: 20, too_often: 20 });
  expect(await sender.api.getPackSummary()).toMatchObject({ outgoing: 20, requestsLeft: 0 });
});

test('accepts racing for the last seat, from both sides, leave exactly 50', async () => {
  const [host, ...others] = await world.town().crowd(56);
  for (const other of others.slice(6)) await host.api.acceptRequest(await ask(other, host));
  const waiting = await Promise.all(
    others
      .slice(0, 6)
      .map(async (other, index) =>
        index % 2 ? [host, await ask(other, host)] : [other, await ask(host, other)],
      ),
  );

  const outcomes = await Promise.all(
    waiting.map(([{ api }, request]) => outcomeOf(api.acceptRequest(request))),
  );

  expect(countBy(outcomes, identity)).toEqual({ ok: 1, pack_full: 5 });
  expect(await host.api.getPackSummary()).toMatchObject({ size: 50 });
});

test('of an accept and a cancel, exactly one wins', async () => {
  for (const [a, b] of await pairs(15)) {
    const request = await ask(a, b);

    const [accept, cancel] = await Promise.all([
      outcomeOf(b.api.acceptRequest(request)),
      outcomeOf(a.api.cancelRequest(request)),
    ]);

    const state = accept === 'ok' ? 'packmate' : 'none';
    expect([accept, cancel].sort()).toEqual(['conflict', 'ok']);
    expect([await stateOf(a, b), await stateOf(b, a)]).toEqual([state, state]);
  }
});

test('a double tap or a retry gets the first answer', async () => {
  const [[a, b]] = await pairs(1);

  const [request, ...repeats] = await Promise.all(range(4).map(() => ask(a, b)));
  const accepts = await Promise.all(range(4).map(() => b.api.acceptRequest(request)));

  expect(repeats).toEqual([request, request, request]);
  expect([...accepts, await ask(a, b)]).toEqual(
    Array(5).fill({ id: request.id, status: 'accepted' }),
  );
  expect(await a.api.getPackSummary()).toMatchObject({ size: 1, requestsLeft: 19 });
  expect(await kindsInInbox(a)).toEqual(['request_accepted']);
});

test('a block racing an accept or a request leaves no link, no request and no notification', async () => {
  for (const [index, [a, b]] of (await pairs(16)).entries()) {
    const request = index % 2 ? await ask(a, b) : undefined;

    const [outcome] = await Promise.all([
      outcomeOf(request ? b.api.acceptRequest(request) : ask(b, a)),
      a.api.block({ memberId: b.id }),
    ]);
    await a.api.unblock({ memberId: b.id });

    expect(['ok', 'conflict', 'not_found']).toContain(outcome);
    expect(await stateOf(a, b)).toBe('none');
    expect(await kindsInInbox(a)).toEqual([]);
  }
});

test('once a block has been answered, no message racing it is stored', async () => {
  for (const [a, b] of await pairs(5)) {
    const conversationId = await befriend(a, b);
    const socket = await b.connect();
    const stored = () =>
      world.rows('select id from messages where conversation_id = $1', conversationId);

    const racing = Promise.all(range(10).map(() => socket.send(conversationId, 'Hello')));
    await a.api.block({ memberId: b.id });
    const atTheBlock = await stored();
    await racing;

    expect(await socket.send(conversationId, 'Hello?')).toMatchObject({ ok: false });
    expect(await stored()).toEqual(atTheBlock);
  }
});
