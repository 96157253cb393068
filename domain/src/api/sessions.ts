import { z } from 'zod';
import { DAY, LIMITS } from '../limits';
import { level, person } from './cards';
import { byId, id, instant, line, setOf } from './fields';
import { gymLabel } from './gyms';
import { noContent, pageInput, pageOf, type RouteTable } from './route';

export const SESSION_STATUSES = ['planned', 'cancelled', 'done'] as const;
export const REPLIES = ['pending', 'going', 'declined'] as const;
export type Reply = (typeof REPLIES)[number];

const { sessionMinutes } = LIMITS;
const { daysAhead, invitees } = LIMITS.session;

export const TOO_MANY_INVITEES = `A session can have up to ${invitees} invitees.`;

/** What is wrong with starting a session then, if anything. */
export function startTimeProblem(startsAt: Date, now: Date) {
  const lead = startsAt.getTime() - now.getTime();

  if (lead <= 0) return 'Choose a time in the future.';
  if (lead > daysAhead * DAY) return `Choose a time within the next ${daysAhead} days.`;
  return undefined;
}

const plan = z.object({
  gymId: z.guid('Choose a gym.').toLowerCase(),
  startsAt: z.iso.datetime({ offset: true, error: 'Choose when to start.' }),
  durationMin: z
    .int(`Choose a length from ${sessionMinutes.min} to ${sessionMinutes.max} minutes.`)
    .min(sessionMinutes.min)
    .max(sessionMinutes.max),
  focus: line(LIMITS.sessionFocus),
});

const inviteeIds = setOf(id).max(invitees, TOO_MANY_INVITEES);

export const sessionFields = plan.extend({ inviteeIds });

/** `level` is there only if the viewer may open this person's profile. */
const attendee = person
  .omit({ id: true })
  .extend({ userId: id, level: level.nullable(), reply: z.enum(REPLIES) });
export type Attendee = z.output<typeof attendee>;

export const session = z.object({
  id,
  hostId: id,
  /** Null once the viewer can no longer see the host. */
  host: attendee.nullable(),
  gymId: id,
  gym: gymLabel,
  startsAt: instant,
  endsAt: instant,
  durationMin: z.number(),
  focus: z.string(),
  status: z.enum(SESSION_STATUSES),
  conversationId: id,
  /** Everyone but the host. */
  invites: z.array(attendee),
  /** The host's is always `going`. */
  myReply: z.enum(REPLIES),
  /** Someone whom the viewer has blocked is invited. Only the blocker learns it. */
  includesBlocked: z.boolean(),
});
export type Session = z.output<typeof session>;

export const sessionRoutes = {
  listSessions: {
    method: 'GET',
    path: '/sessions',
    access: 'member',
    summary: 'Planned sessions, soonest first, or ended and cancelled ones, latest first',
    input: pageInput.extend({
      when: z.enum(['upcoming', 'past'], 'Choose upcoming or past.').default('upcoming'),
    }),
    output: pageOf(session),
  },
  createSession: {
    method: 'POST',
    path: '/sessions',
    access: 'member',
    summary:
      'Plan a session with packmates. With an `id` of the client’s, a retry makes one session',
    input: sessionFields.extend({ id: id.optional() }),
    output: session,
  },
  getSession: {
    method: 'GET',
    path: '/sessions/:id',
    access: 'member',
    summary: 'One session with everyone’s reply',
    input: byId,
    output: session,
  },
  updateSession: {
    method: 'PUT',
    path: '/sessions/:id',
    access: 'member',
    summary: 'Change a session as its host. A new time or gym resets the replies',
    input: plan.partial().extend({ id }),
    output: session,
  },
  inviteToSession: {
    method: 'POST',
    path: '/sessions/:id/invites',
    access: 'member',
    summary: 'Invite more packmates as the host',
    input: z.object({ id, inviteeIds }),
    output: session,
  },
  replyToSession: {
    method: 'PUT',
    path: '/sessions/:id/reply',
    access: 'member',
    summary: 'Answer an invitation, until the start',
    input: z.object({ id, reply: z.enum(['going', 'declined'], 'Answer going or declined.') }),
    output: session,
  },
  leaveSession: {
    method: 'POST',
    path: '/sessions/:id/leave',
    access: 'member',
    summary: 'Leave a session and its chat as an invitee',
    input: byId,
    output: noContent,
  },
  cancelSession: {
    method: 'POST',
    path: '/sessions/:id/cancel',
    access: 'member',
    summary: 'Cancel a session as its host',
    input: byId,
    output: session,
  },
} satisfies RouteTable;
