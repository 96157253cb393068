import type { Visit } from '../context';
import { keyedHash } from '../secrets';

/** Counts a wrong guess at an address's secret against the address and the caller's network. */
export function limitGuess<Result>(
  visit: Visit,
  rate: 'codeGuessesByAddress' | 'passwordGuessesByAddress',
  email: string,
  attempt: () => Promise<Result>,
) {
  return visit.limiter.guess('guessesByNetwork', keyedHash(visit, 'network', visit.ip), () =>
    visit.limiter.guess(rate, keyedHash(visit, 'address', email), attempt),
  );
}
