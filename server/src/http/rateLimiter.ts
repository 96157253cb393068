import { addMilliseconds } from 'date-fns/addMilliseconds';
import { getTableName } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../db/schema';
import { tooOften } from '../refusal';

/** Limits by network address are loose, because a whole gym shares one Wi-Fi. */
const RATES = {
  codesByAddress: { points: 6, minutes: 15, reason: 'That is a lot of codes.' },
  codesByNetwork: { points: 600, minutes: 15, reason: 'That is a lot of codes.' },
  codeGuessesByAddress: { points: 20, minutes: 60, reason: 'Too many tries.' },
  passwordGuessesByAddress: { points: 10, minutes: 15, reason: 'Too many tries.' },
  guessesByNetwork: { points: 300, minutes: 15, reason: 'Too many tries.' },
  packCodeGuesses: { points: 10, minutes: 60, reason: 'Too many wrong codes.' },
  photos: { points: 30, minutes: 60, reason: 'That is a lot of photos.' },
  reports: { points: 30, minutes: 60, reason: 'That is a lot of reports.' },
  sessions: { points: 60, minutes: 60, reason: 'That is a lot of sessions.' },
  exports: { points: 10, minutes: 60, reason: 'That is a lot of downloads.' },
};

type Rate = keyof typeof RATES;

export type RateLimiter = ReturnType<typeof createRateLimiter>;

/** It counts on a connection of its own, so never call it inside a transaction. */
export function createRateLimiter(pool: Pool) {
  const counters = mapValues(
    RATES,
    ({ points, minutes }, keyPrefix) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix,
        points,
        duration: minutes * 60,
      }),
  );

  async function spend(rate: Rate, key: string) {
    try {
      await counters[rate].consume(key);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;

      const now = new Date();
      throw tooOften(RATES[rate].reason, now, addMilliseconds(now, outcome.msBeforeNext));
    }
  }

  /** Only wrong guesses count, but each is paid for first, so that a burst gains nothing. */
  async function guess<Result>(rate: Rate, key: string, attempt: () => Promise<Result>) {
    await spend(rate, key);
    const result = await attempt();
    await counters[rate].reward(key);

    return result;
  }

  return { spend, guess };
}
