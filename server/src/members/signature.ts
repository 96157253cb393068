import { GOALS, LEVELS, SLOTS, type Training } from '@liftkin/domain';
import { range, sumBy } from 'es-toolkit';

const SLOT_SETS = 2 ** SLOTS.length;

/**
 * Goal, level and slots as one number, so that SQL can look scores up without knowing the formula.
 * Signatures are stored, so changing this, or the order of those lists, takes a migration.
 */
export function signatureOf({ goal, level, preferredSlots }: Training) {
  const goalAndLevel = GOALS.indexOf(goal) * LEVELS.length + LEVELS.indexOf(level);

  return goalAndLevel * SLOT_SETS + sumBy(preferredSlots, slot => 2 ** SLOTS.indexOf(slot));
}

const slotSets = range(1, SLOT_SETS).map(set =>
  SLOTS.filter((_, place) => Math.floor(set / 2 ** place) % 2 === 1),
);

/** All 945 ways to train, in signature order. */
export const EVERY_TRAINING = GOALS.flatMap(goal =>
  LEVELS.flatMap(level => slotSets.map(preferredSlots => ({ goal, level, preferredSlots }))),
).map(training => ({ ...training, signature: signatureOf(training) }));
