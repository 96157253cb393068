import { message as messageSchema, type EventInput, type Message } from '@liftkin/domain';
import { eq, sql } from 'drizzle-orm';
import { mayPost, participantIds } from '../access/conversations';
import { NOW, sight, VIEWER } from '../access/sight';
import { isViewer } from '../access/ties';
import { isSeen } from '../access/visibility';
import type { Call } from '../context';
import { param, prepared, present } from '../db/queries';
import { conversations, members, messages } from '../db/schema';
import { errorCode } from '../failures';
import { memberRoom } from '../live/rooms';
import { notifyOfMessage } from '../notifications/notify';
import { Refusal } from '../refusal';
import { requireReadable, selectMessages } from './history';

type Draft = EventInput<'message:send'>;

const UNIQUE_VIOLATION = '23505';
const CONVERSATION = param('conversationId');

/** One statement checks, numbers, stores and notifies. It gives no row if it stored nothing. */
const storeMessage = prepared('storeMessage', db => {
  const audience = db
    .$with('audience', {})
    .as(sql`select ${participantIds(CONVERSATION, isSeen)} as ids offset 0`);

  const numbered = db.$with('numbered', {}).as(sql`
    update ${conversations} set last_seq = last_seq + 1 from audience
    where ${conversations.id} = ${CONVERSATION} and ${mayPost(sql`audience.ids`)}
    returning last_seq as seq, audience.ids`);

  const stored = db.$with('stored', {}).as(sql`
    insert into ${messages} (id, conversation_id, seq, sender_id, body, sent_at)
    select ${param('id')}, ${CONVERSATION}, seq, ${VIEWER}, ${param('body')}, ${NOW} from numbered`);

  const notified = db
    .$with('notified', {})
    .as(notifyOfMessage(CONVERSATION, sql`(select ids from numbered)`));

  return db
    .with(audience, numbered, stored, notified)
    .select({
      seq: sql<number>`seq`,
      audienceIds: sql<string[]>`ids`,
      senderName: present(members.displayName),
    })
    .from(members)
    .crossJoin(sql`numbered`)
    .where(isViewer);
});

async function tryToStore(call: Call, draft: Draft) {
  try {
    const [stored] = await storeMessage(call.db).execute({ ...sight(call), ...draft });
    return stored;
  } catch (error) {
    if (errorCode(error) !== UNIQUE_VIOLATION) throw error;
    return undefined;
  }
}

/** Nothing was stored: either this is a retry of a message that was, or it is refused. */
async function findEarlierCopy(call: Call, { id, conversationId }: Draft) {
  const [earlier] = await selectMessages(call.db, eq(messages.id, id));
  if (earlier?.senderId === call.viewer.id && earlier.conversationId === conversationId) {
    return earlier;
  }

  const { readOnly } = await requireReadable(call, conversationId);
  if (readOnly) {
    throw new Refusal('read_only', 'You’re no longer packmates, so this chat is read-only.');
  }
  throw new Refusal('conflict', 'That message couldn’t be sent.');
}

export async function sendMessage(call: Call, draft: Draft, except: string[] = []) {
  const stored = await tryToStore(call, draft);
  if (!stored) return { message: messageSchema.parse(await findEarlierCopy(call, draft)) };

  const { id, conversationId, body } = draft;
  const { seq, senderName, audienceIds } = stored;
  const message: Message = {
    id,
    conversationId,
    seq,
    senderId: call.viewer.id,
    senderName,
    body,
    sentAt: call.now.toISOString(),
  };

  call.afterCommit(({ relay }) =>
    relay({ rooms: audienceIds.map(memberRoom), except, event: 'message:new', payload: [message] }),
  );

  return { message };
}
