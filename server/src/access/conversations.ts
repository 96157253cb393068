import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { conversations, members, participants } from '../db/schema';
import { VIEWER } from './sight';

/** The ids of a conversation's people who meet a condition, such as `isSeen`. */
export function participantIds(conversationId: SQLWrapper, condition: SQL) {
  return sql<string[]>`array(
    select ${members.id} from ${participants} join ${members} on ${members.id} = ${participants.memberId}
    where ${participants.conversationId} = ${conversationId} and ${condition})`;
}

/** Given the people who are heard: the viewer is one, and a direct chat's other person is too. */
export function mayRead(heardIds: SQLWrapper) {
  return sql`(${VIEWER} = any(${heardIds}) and (${conversations.kind} = 'session' or cardinality(${heardIds}) = 2))`;
}

/** Given the people who are seen: the same, in a conversation that is still open. */
export function mayPost(seenIds: SQLWrapper) {
  return sql`(${mayRead(seenIds)} and not ${conversations.readOnly})`;
}
