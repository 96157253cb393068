import { GOALS, LEVELS, SLOTS } from '../../training';
import { scoreMatch } from '../score';

const slotSets = SLOTS.reduce(
  (sets, slot) => sets.flatMap(set => [set, [...set, slot]]),
  [[]],
).slice(1);
const profiles = GOALS.flatMap(goal =>
  LEVELS.flatMap(level => slotSets.map(preferredSlots => ({ goal, level, preferredSlots }))),
);

test('over all 945 × 945 profiles the score is symmetric, whole, 0–100 and the sum of its parts', () => {
  const faults = [];

  for (const a of profiles) {
    for (const b of profiles) {
      const { score, goal, level, time } = scoreMatch(a, b);
      const sound = score % 1 === 0 && score >= 0 && score <= 100 && score === goal + level + time;
      if (!sound || score !== scoreMatch(b, a).score) faults.push([a, b]);
    }
  }

  expect(profiles).toHaveLength(945);
  expect(faults.slice(0, 3)).toEqual([]);
});

test.each([
  ['strength beginner morning,evening', 'strength advanced evening', 70],
  ['strength beginner morning', 'strength beginner late', 70],
  ['muscle beginner morning,evening', 'general intermediate evening,late', 30],
  ['muscle beginner morning', 'general advanced late', 0],
  // Three shared times of four are 22.5 points.
  [
    'muscle beginner morning,midday,evening,late',
    'general advanced early_morning,morning,midday,evening',
    23,
  ],
])('%s and %s score %i', (a, b, score) => {
  const parse = text => {
    const [goal, level, slots] = text.split(' ');
    return { goal, level, preferredSlots: slots.split(',') };
  };

  expect(scoreMatch(parse(a), parse(b)).score).toBe(score);
});
