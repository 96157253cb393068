import { z } from 'zod';
import { LIMITS } from '../limits';
import { person } from './cards';
import { byId, id, instant, paragraph, queryNumber } from './fields';
import { pageInput, pageOf, type RouteTable } from './route';
import { session } from './sessions';

export const CONVERSATION_KINDS = ['direct', 'session'] as const;

/** A message's place in its conversation, from 1. */
export const seq = z
  .int('Give a message number.')
  .min(0)
  .max(2 ** 31 - 1);

export const messageBody = paragraph(LIMITS.message);

export const message = z.object({
  id,
  conversationId: id,
  seq: z.number(),
  senderId: id,
  senderName: z.string(),
  /** Empty if its sender erased it when deleting their account. */
  body: z.string(),
  sentAt: instant,
});
export type Message = z.output<typeof message>;

const participant = person.extend({
  deleted: z.boolean(),
  deliveredSeq: z.number(),
  readSeq: z.number(),
});
export type Participant = z.output<typeof participant>;

const conversation = z.object({
  id,
  kind: z.enum(CONVERSATION_KINDS),
  sessionId: id.nullable(),
  session: session.pick({ focus: true, startsAt: true, status: true }).nullable(),
  /** The others whom the viewer may see, with how far each has got. */
  people: z.array(participant),
  /** A direct chat whose two people are no longer packmates. */
  readOnly: z.boolean(),
  myDeliveredSeq: z.number(),
  myReadSeq: z.number(),
  /** Stops counting at `LIMITS.unreadCount.max`. */
  unreadCount: z.number(),
  lastMessage: message.nullable(),
  activeAt: instant,
});
export type Conversation = z.output<typeof conversation>;

export const chatRoutes = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    access: 'member',
    summary: 'Conversations by latest activity',
    input: pageInput,
    output: pageOf(conversation),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    access: 'member',
    summary: 'One conversation',
    input: byId,
    output: conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    access: 'member',
    summary:
      'Messages, newest first in a page. Pages run back from the latest or from `before` or, with `after`, forward from it; `throughSeq` says how far an answer reaches',
    input: pageInput.extend({
      id,
      after: queryNumber(seq).optional(),
      before: queryNumber(seq).optional(),
    }),
    output: pageOf(message).extend({ throughSeq: z.number() }),
  },
} satisfies RouteTable;
