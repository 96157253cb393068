import { createHmac } from 'node:crypto';
import type { Context } from './context';

type Purpose = 'address' | 'network' | 'code' | 'token' | 'next-token' | 'unsubscribe';

/** A hash that a copy of the database alone cannot reverse or forge. */
export function keyedHash({ settings }: Context, purpose: Purpose, value: string) {
  return createHmac('sha256', settings.tokenSecret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
