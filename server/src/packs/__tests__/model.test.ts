import { randomUUID } from 'node:crypto';
import { nextRelation } from '@liftkin/domain';
import fc from 'fast-check';
import { outcomeOf, testServer } from '../../../../test/server';

const world = testServer();

const MIRROR = { none: 'none', outgoing: 'incoming', incoming: 'outgoing', packmate: 'packmate' };

const step = fc.tuple(
  fc.constantFrom(0, 1),
  fc.constantFrom('send', 'send', 'accept', 'decline', 'cancel', 'remove'),
);

test('any sequence of actions leaves a pair where the state machine says', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 18 }), async steps => {
      const pair = await world.town().crowd(2);
      const states = ['none', 'none'];
      const mustWait = [false, false];
      let id = randomUUID();

      for (const [side, action] of steps) {
        const [{ api }, other] = [pair[side], pair[1 - side]];
        const calls = {
          send: async () => ({ id } = await api.sendRequest({ toId: other.id })),
          accept: () => api.acceptRequest({ id }),
          decline: () => api.declineRequest({ id }),
          cancel: () => api.cancelRequest({ id }),
          remove: () => api.removePackmate({ memberId: other.id }),
        };

        const from = states[side];
        const to = from === 'none' && mustWait[side] ? from : nextRelation(from, action);
        if (to !== from && ['decline', 'remove'].includes(action)) mustWait[1 - side] = true;
        if (to === 'packmate') mustWait.fill(false);
        [states[side], states[1 - side]] = [to, MIRROR[to]];

        expect(to === from ? ['ok', 'conflict', 'not_found'] : ['ok']).toContain(
          await outcomeOf(calls[action]()),
        );

        const profiles = await Promise.all(
          [0, 1].map(each => pair[each].api.getMember({ id: pair[1 - each].id })),
        );
        expect(profiles.map(({ relation }) => relation.state)).toEqual(states);
      }

      const { items } = await pair[0].api.listConversations();
      expect(items.length).toBeLessThanOrEqual(1);
      expect(items.some(({ readOnly }) => !readOnly)).toBe(states[0] === 'packmate');
    }),
    { seed: 4, numRuns: 25 },
  );
});
