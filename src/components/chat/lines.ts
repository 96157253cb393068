import { MINUTE, type Message, type Participant, type Person } from '@liftkin/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { QueuedMessage } from '../../store/outbox';

/** Messages from one person that are further apart than this are not grouped. */
const GROUP_MS = 5 * MINUTE;

export type Progress = 'sending' | 'refused' | 'sent' | 'delivered' | 'read';

/** A message as it is drawn. It is flat, so that an unchanged bubble is not drawn again. */
export interface Line {
  id: string;
  senderId: string;
  senderName: string;
  body: string;
  sentAt: string;
  /** Only the viewer's own messages have it. */
  progress?: Progress;
  refusal?: string;
  firstUnread: boolean;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

type Entry = Omit<Line, 'firstUnread' | 'startsDay' | 'startsGroup' | 'endsGroup'>;

/** In a group, delivered and read mean by everyone. */
function progressOf({ seq }: Message, people: Participant[]): Progress {
  const readers = people.filter(({ deleted }) => !deleted);
  if (readers.length === 0 || readers.some(({ deliveredSeq }) => deliveredSeq < seq)) return 'sent';

  return readers.some(({ readSeq }) => readSeq < seq) ? 'delivered' : 'read';
}

function areGrouped(a?: Entry, b?: Entry) {
  if (!a || !b || a.refusal || !isSameDay(a.sentAt, b.sentAt)) return false;

  return (
    a.senderId === b.senderId &&
    a.progress === b.progress &&
    Math.abs(Date.parse(a.sentAt) - Date.parse(b.sentAt)) <= GROUP_MS
  );
}

interface Sources {
  me: Person;
  people: Participant[];
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  queued: QueuedMessage[];
  /** The numbers that were unread when the conversation was opened. */
  unread: { after: number; through: number };
}

/** Newest first. A message that is stored shows once, even while its ack is still on the way. */
export function linesOf({ me, people, messages, queued, unread }: Sources): Line[] {
  const waiting = queued
    .filter(({ id }) => !messages.some(message => message.id === id))
    .map(({ id, body, queuedAt, refusal }): Entry => ({
      id,
      body,
      refusal,
      senderId: me.id,
      senderName: me.displayName,
      sentAt: queuedAt,
      progress: refusal ? 'refused' : 'sending',
    }));

  const stored = messages.map((message): Entry => ({
    ...message,
    senderName: people.find(({ id }) => id === message.senderId)?.displayName ?? message.senderName,
    progress: message.senderId === me.id ? progressOf(message, people) : undefined,
  }));

  const firstUnread = messages
    .filter(
      ({ seq, senderId }) => senderId !== me.id && seq > unread.after && seq <= unread.through,
    )
    .pop();

  return [...waiting.reverse(), ...stored].map((entry, index, entries) => {
    const older = entries[index + 1];

    return {
      ...entry,
      firstUnread: entry.id === firstUnread?.id,
      startsDay: !older || !isSameDay(older.sentAt, entry.sentAt),
      startsGroup: !areGrouped(older, entry),
      endsGroup: !areGrouped(entry, entries[index - 1]),
    };
  });
}
