import { aMe, aMessage, anId, aParticipant } from '../../../../test/app';
import { linesOf } from '../lines';

const me = aMe();

const draw = ({ messages = [], people = [], queued = [], unread = {} }) =>
  linesOf({ me, people, messages, queued, unread });

test.each([
  [[{ deliveredSeq: 1, readSeq: 1 }, {}], 'sent'],
  [[{ deliveredSeq: 1, readSeq: 1 }, { deliveredSeq: 1 }], 'delivered'],
  [[{ deliveredSeq: 1, readSeq: 1 }, { deleted: true }], 'read'],
])('in a group of %j a message counts as %s', (others, progress) => {
  const lines = draw({
    messages: [aMessage({ senderId: me.id })],
    people: others.map(aParticipant),
  });

  expect(lines).toMatchObject([{ progress }]);
});

test('a run of messages is one group until a pause or a new day', () => {
  const senderId = anId();
  const times = ['07T23:50', '07T23:58', '07T23:59', '08T00:01'];
  const messages = times
    .map((time, seq) => aMessage({ senderId, seq, sentAt: `2027-01-${time}` }))
    .reverse();

  const lines = draw({ messages }).reverse();

  expect(lines.map(line => line.startsGroup)).toEqual([true, true, false, true]);
  expect(lines.map(line => line.startsDay)).toEqual([true, false, false, true]);
});

test('a message whose ack was lost shows once', () => {
  const stored = aMessage({ senderId: me.id });

  expect(
    draw({ messages: [stored], queued: [{ ...stored, queuedAt: stored.sentAt }] }),
  ).toMatchObject([{ progress: 'sent' }]);
});
