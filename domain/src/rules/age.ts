import { LIMITS } from '../limits';

/**
 * The last birth date (`YYYY-MM-DD`) of someone who is `age` on the UTC day of `now`.
 * A 29 February birthday falls on 1 March in other years.
 */
export function lastBirthDateAged(age: number, now: Date) {
  const then = new Date(now);
  then.setUTCFullYear(now.getUTCFullYear() - age);

  const overranFebruary = then.getUTCMonth() !== now.getUTCMonth();
  if (overranFebruary) then.setUTCDate(0);

  return then.toISOString().slice(0, 10);
}

function hasReached(age: number, birthDate: string, now: Date) {
  return birthDate <= lastBirthDateAged(age, now);
}

export function isOldEnough(birthDate: string, now: Date) {
  return hasReached(LIMITS.age.minimum, birthDate, now);
}

export function isAdult(birthDate: string, now: Date) {
  return hasReached(LIMITS.age.adult, birthDate, now);
}

/** A date outside a human lifetime is a slip of the finger, and must never delete an account. */
export function isPlausibleBirthDate(birthDate: string, now: Date) {
  return hasReached(0, birthDate, now) && !hasReached(LIMITS.age.maximum, birthDate, now);
}
