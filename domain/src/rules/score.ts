import { LEVELS, SLOTS, type Level, type Training } from '../training';

export const FULL_POINTS = { goal: 40, level: 30, time: 30 } as const;

export function levelGap(a: Level, b: Level) {
  return Math.abs(LEVELS.indexOf(a) - LEVELS.indexOf(b));
}

/** The 0–100 score with its parts. Only time can be fractional, so the parts always add up. */
export function scoreMatch(a: Training, b: Training) {
  const sharedSlots = SLOTS.filter(
    slot => a.preferredSlots.includes(slot) && b.preferredSlots.includes(slot),
  );
  const fewerSlots = Math.min(a.preferredSlots.length, b.preferredSlots.length);

  const goal = a.goal === b.goal ? FULL_POINTS.goal : 0;
  const level = FULL_POINTS.level * (1 - levelGap(a.level, b.level) / 2);
  const time = Math.round((FULL_POINTS.time * sharedSlots.length) / Math.max(1, fewerSlots));

  return { score: goal + level + time, goal, level, time, sharedSlots };
}
