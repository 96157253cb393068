import type { Conversation, Message } from '@liftkin/domain';
import type { Api } from '../api';

/** The part of a conversation that the phone holds. */
export interface Thread {
  /** Newest first. */
  messages: Message[];
  /** Nothing is missing between the oldest message held and this number. */
  throughSeq: number;
  hasOlder: boolean;
  /** Whose messages these are. A block or a deletion changes it, and them. */
  cast: string;
}

function castOf({ people }: Conversation): string {
  return people
    .map(({ id, deleted }) => `${id} ${deleted}`)
    .sort()
    .join();
}

export function isBehind(thread: Thread | undefined, conversation: Conversation): boolean {
  return (
    thread?.cast !== castOf(conversation) ||
    thread.throughSeq < (conversation.lastMessage?.seq ?? 0)
  );
}

/** Adds messages in any order and any number of times. `throughSeq` never steps over a gap. */
export function withMessages(thread: Thread, added: readonly Message[]): Thread {
  const bySeq = new Map([...added, ...thread.messages].map(message => [message.seq, message]));

  let { throughSeq } = thread;
  while (bySeq.has(throughSeq + 1)) throughSeq += 1;

  return { ...thread, throughSeq, messages: [...bySeq.values()].sort((a, b) => b.seq - a.seq) };
}

export function latestOf(thread: Thread, count: number): Thread {
  const { messages, hasOlder } = thread;

  return {
    ...thread,
    messages: messages.slice(0, count),
    hasOlder: hasOlder || messages.length > count,
  };
}

/**
 * Fetches what the held thread lacks, or starts again from the latest page if that is a lot.
 * `held` is read again afterwards, because messages keep arriving meanwhile.
 */
export async function catchUp(
  api: Api,
  conversation: Conversation,
  held: () => Thread | undefined,
): Promise<Thread> {
  const { id } = conversation;
  const cast = castOf(conversation);
  const start = held();

  if (start?.cast === cast) {
    const { items, nextCursor, throughSeq } = await api.call('listMessages', {
      id,
      after: start.throughSeq,
    });
    if (!nextCursor) return withMessages({ ...(held() ?? start), throughSeq }, items);
  }

  const { items, nextCursor, throughSeq } = await api.call('listMessages', { id });
  const newer = held()?.messages.filter(({ seq }) => seq > throughSeq) ?? [];

  return withMessages({ messages: items, throughSeq, hasOlder: nextCursor !== null, cast }, newer);
}
