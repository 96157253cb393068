import { DAY, HOUR } from '../../limits';
import { sameTimeNextWeek, suggestTimes } from '../schedule';

const at = text => new Date(`2027-${text}`);
const training = (...preferredSlots) => ({ preferredSlots });

test('suggestions suit everyone, leave notice and avoid existing plans', () => {
  const plans = [
    { startsAt: at('01-09T17:30').toISOString(), endsAt: at('01-09T18:30').toISOString() },
  ];
  const group = [training('morning', 'evening'), training('evening', 'late')];

  expect(suggestTimes({ group, durationMin: 60, plans, now: at('01-07T16:00') })).toEqual({
    times: [at('01-08T18:00'), at('01-10T18:00'), at('01-11T18:00')],
    suitsEveryone: true,
  });
});

test('with no time in common, they suit the most people and say so', () => {
  const group = [training('morning'), training('late'), training('late')];
  const { times, suitsEveryone } = suggestTimes({
    group,
    durationMin: 60,
    plans: [],
    now: at('01-07T05:00'),
  });

  expect([times[0], suitsEveryone]).toEqual([at('01-07T21:00'), false]);
});

test('same again next week keeps the local time across a clock change', () => {
  const before = at('03-24T18:00');
  const after = sameTimeNextWeek(before, before);

  expect(after).toEqual(at('03-31T18:00'));
  expect(after - before).toBe(7 * DAY - HOUR);
});

test('a session from long ago repeats on its next weekday', () => {
  expect(sameTimeNextWeek(at('01-06T07:00'), at('02-04T12:00'))).toEqual(at('02-10T07:00'));
});
