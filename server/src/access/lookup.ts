import { and, eq, type SQL } from 'drizzle-orm';
import type { Call } from '../context';
import { members } from '../db/schema';
import { sight } from './sight';
import { profileUnavailable } from './visibility';

/** The member with this id, provided that `condition` holds between them and the caller. */
export async function requireMember(call: Call, id: string, condition: SQL | undefined) {
  const [member] = await call.db
    .select()
    .from(members)
    .where(and(eq(members.id, id), condition))
    .execute(sight(call));
  if (!member) throw profileUnavailable();

  return member;
}
