import { partition, range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { unanswered } from '../../src/services/ApiError';
import { createLive } from '../../src/services/live';
import { befriend, eventually, everyItem, testServer } from '../server';
import { createChatter } from '../server/chatter';

jest.mock('../../src/services/backoff', () => ({
  backoffMs: () => 1,
  backOff: () => new Promise(resolve => setImmediate(resolve)),
}));

const world = testServer();

/** The app's real socket client, on a line that loses sends, acks, events and whole connections. */
async function flakyLine(member, seed, mishaps) {
  const dice = fc.sample(fc.nat(99), { seed, numRuns: 10_000, unbiased: true });
  const real = createLive(world.url, { check() {} });
  const token = await member.token();
  const open = () => real.open({ accessToken: () => token, ended: new AbortController().signal });
  let close = open();

  function befalls(mishap, percent) {
    const happens = dice.pop() < percent;
    if (happens) mishaps.push(mishap);

    return happens;
  }

  return {
    connected: real.connected,
    close: () => close(),
    on: (name, handler) => real.on(name, payload => befalls('event lost', 10) || handler(payload)),

    async emit(name, input) {
      if (befalls('send lost', 4)) throw unanswered('timeout');
      const ack = real.emit(name, input);

      if (befalls('connection dropped', 4)) {
        close();
        close = open();
      }

      await ack;
      if (befalls('ack lost', 8)) throw unanswered('timeout');

      return ack;
    },
  };
}

test('1,000 messages over lines that keep failing are each stored and shown once, in order', async () => {
  const pair = await world.town().crowd(2);
  const id = await befriend(...pair);
  const mishaps = [];
  const lines = await Promise.all(pair.map((member, seed) => flakyLine(member, seed, mishaps)));
  const chatters = await Promise.all(
    pair.map((member, side) => createChatter(member, id, lines[side])),
  );
  const scripts = ['A', 'B'].map(side => range(500).map(number => `${side}${number}`));

  for (const start of range(0, 500, 20)) {
    chatters.forEach((chatter, side) =>
      scripts[side].slice(start, start + 20).forEach(chatter.say),
    );
    await eventually(() => expect(chatters.flatMap(chatter => chatter.queued())).toHaveLength(0));
    await Promise.all(chatters.map(chatter => chatter.refresh()));
  }
  chatters.forEach(chatter => chatter.stop());
  lines.forEach(line => line.close());

  const stored = (await everyItem(pair[0].api.listMessages, { id }))
    .map(({ body }) => body)
    .reverse();

  expect(uniq(mishaps)).toHaveLength(4);
  expect(partition(stored, body => body.startsWith('A'))).toEqual(scripts);
  for (const chatter of chatters) expect(await chatter.shown()).toEqual(stored);
});
