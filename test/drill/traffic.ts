import { chunk, range, uniq } from 'es-toolkit';
import { createLive } from '../../src/services/live';
import { befriend, outcomeOf } from '../server';
import { createChatter } from '../server/chatter';

async function joinChat(member, conversationId) {
  const live = createLive(member.url, { check() {} });
  const chatter = await createChatter(member, conversationId, live);
  const hangUp = live.open({
    accessToken: () => member.accessToken,
    recover: async () => {},
    ended: new AbortController().signal,
  });

  return { ...chatter, hangUp, member, conversationId, said: [] };
}

/** Keeps pairs of members chatting, as the app does, and others sending each other requests. */
export async function startTraffic(talkers, askers) {
  const chatters = [];
  for (const pair of chunk(talkers, 2)) {
    const conversationId = await befriend(...pair);
    for (const member of pair) chatters.push(await joinChat(member, conversationId));
  }

  const pairs = range(1, 10).flatMap(gap =>
    askers.map((one, index) => [one, askers[(index + gap) % askers.length]]),
  );
  const outcomes = [];

  function act() {
    for (const { member, say, said } of chatters) {
      said.push(`${member.email} ${said.length}`);
      say(said.at(-1));
    }

    const pair = pairs.shift() ?? [];
    pair.forEach(({ api }, side) =>
      outcomes.push(outcomeOf(api.sendRequest({ toId: pair[1 - side].id }))),
    );
  }

  const timer = setInterval(act, 100);

  return {
    chatters,
    /** The different ways in which requests have ended since this was last asked. */
    outcomes: async () => uniq(await Promise.all(outcomes.splice(0))).sort(),
    pause: () => clearInterval(timer),
  };
}
