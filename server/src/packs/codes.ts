import { randomInt } from 'node:crypto';
import { LIMITS, type Parsed } from '@liftkin/domain';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt, sql } from 'drizzle-orm';
import { NOW, sight } from '../access/sight';
import { mayBeAskedByCode, profileUnavailable } from '../access/visibility';
import type { Call } from '../context';
import { param, prepared } from '../db/queries';
import { members, packCodes } from '../db/schema';
import { refresh } from '../live/rooms';
import { cardColumns, toCard } from '../members/cards';

/** No look-alikes (0 and O, 1 and L), and no vowels to spell words with. */
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';

/** The viewer holds the valid pack code of the member in hand. The query takes `code`. */
export const holdsPackCode = sql`${members.id} = any(array(
  select ${packCodes.memberId} from ${packCodes}
  where ${packCodes.code} = ${param('code')} and ${packCodes.expiresAt} > ${NOW}))`;

export async function getPackCode({ db, viewer, now }: Call) {
  const [current = null] = await db
    .select()
    .from(packCodes)
    .where(and(eq(packCodes.memberId, viewer.id), gt(packCodes.expiresAt, now)));

  return { current };
}

export async function createPackCode(call: Call) {
  const { length, hours } = LIMITS.packCode;
  const code = Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const fresh = { code, expiresAt: addHours(call.now, hours) };

  await call.db
    .insert(packCodes)
    .values({ memberId: call.viewer.id, ...fresh })
    .onConflictDoUpdate({ target: packCodes.memberId, set: fresh });
  refresh(call, [call.viewer.id], 'pack');

  return fresh;
}

export async function revokePackCode(call: Call) {
  await call.db.delete(packCodes).where(eq(packCodes.memberId, call.viewer.id));
  refresh(call, [call.viewer.id], 'pack');
}

const codeOwner = prepared('packCodeOwner', db =>
  db.select(cardColumns).from(members).where(and(holdsPackCode, mayBeAskedByCode)),
);

export function lookUpPackCode(call: Call, { code }: Parsed<'lookUpPackCode'>) {
  return call.limiter.guess('packCodeGuesses', call.viewer.id, async () => {
    const [owner] = await codeOwner(call.db).execute({ ...sight(call), code });
    if (!owner) throw profileUnavailable();

    return toCard(call, owner);
  });
}
