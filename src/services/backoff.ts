import { SECOND } from '@liftkin/domain';

const FIRST_MS = SECOND / 2;
const LONGEST_MS = 8 * SECOND;

/** The wait after so many failures. It is spread out, so that phones don't all return at once. */
export function backoffMs(failures: number) {
  const ceiling = Math.min(FIRST_MS * 2 ** failures, LONGEST_MS);

  return (ceiling * (1 + Math.random())) / 2;
}

export function backOff(failures: number) {
  return new Promise<void>(resolve => setTimeout(resolve, backoffMs(failures)));
}
