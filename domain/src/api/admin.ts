import { z } from 'zod';
import { LIMITS } from '../limits';
import { person } from './cards';
import { id, instant, paragraph } from './fields';
import { gymLabel } from './gyms';
import { MEMBER_STATUSES } from './profile';
import { noContent, pageInput, pageOf, type RouteTable } from './route';
import { REPORT_REASONS } from './safety';

export const REPORT_STATUSES = ['open', 'dismissed', 'actioned'] as const;

export const MODERATION_ACTIONS = [
  'dismiss',
  'warn',
  'suspend',
  'unsuspend',
  'remove_photo',
  'hide_gym',
  'unhide_gym',
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

const action = z.enum(MODERATION_ACTIONS, 'Choose an action.');

export const decisionReason = paragraph(LIMITS.decisionReason);

/** A copy of what was reported, as it stood then. */
const evidence = z.object({
  /** The member's or the gym's. */
  name: z.string(),
  /** The member's bio or the gym's address. */
  text: z.string().nullable(),
  /** The reported message among its neighbours, oldest first. */
  messages: z.array(
    z.object({
      from: z.enum(['target', 'reporter', 'other']),
      body: z.string(),
      sentAt: instant,
      reported: z.boolean(),
    }),
  ),
});
export type Evidence = z.output<typeof evidence>;

/** Whom or what a report or decision is about, as it stands now. One of the two is set. */
const subject = z.object({
  target: person.extend({ status: z.enum(MEMBER_STATUSES) }).nullable(),
  gym: gymLabel.extend({ hidden: z.boolean() }).nullable(),
});

const ruling = z.object({
  id,
  action,
  reason: z.string(),
  moderatorName: z.string(),
  createdAt: instant,
});

const decision = ruling.extend(subject.shape);
export type Decision = z.output<typeof decision>;

const report = subject.extend({
  id,
  targetUserId: id.nullable(),
  messageId: id.nullable(),
  reporterName: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  status: z.enum(REPORT_STATUSES),
  /** The reporter or the reported member was 16 or 17. */
  involvesMinor: z.boolean(),
  evidence: evidence.extend({ photoUrl: z.string().nullable() }),
  earlierDecisions: z.array(ruling),
  createdAt: instant,
});
export type Report = z.output<typeof report>;

export const adminRoutes = {
  listReports: {
    method: 'GET',
    path: '/admin/reports',
    access: 'moderator',
    summary: 'Open reports, each subject’s together, with harassment and minors first',
    input: pageInput,
    output: pageOf(report).extend({ count: z.number() }),
  },
  resolveReport: {
    method: 'POST',
    path: '/admin/reports/:id/resolve',
    access: 'moderator',
    summary:
      'Decide a report, and with `alsoIds` others on the same subject. The first decision wins',
    input: z.object({
      id,
      action: action.exclude(['unsuspend', 'unhide_gym']),
      reason: decisionReason,
      alsoIds: z.array(id).max(500).default([]),
    }),
    output: z.object({ id, status: z.enum(REPORT_STATUSES) }),
  },
  moderateMember: {
    method: 'POST',
    path: '/admin/members/:id/decisions',
    access: 'moderator',
    summary: 'Act on a member without closing a report',
    input: z.object({
      id,
      action: action.extract(['warn', 'suspend', 'unsuspend', 'remove_photo']),
      reason: decisionReason,
    }),
    output: noContent,
  },
  moderateGym: {
    method: 'POST',
    path: '/admin/gyms/:id/decisions',
    access: 'moderator',
    summary: 'Hide a gym, or bring it back',
    input: z.object({
      id,
      action: action.extract(['hide_gym', 'unhide_gym']),
      reason: decisionReason,
    }),
    output: noContent,
  },
  listDecisions: {
    method: 'GET',
    path: '/admin/decisions',
    access: 'moderator',
    summary: 'Who decided what, when and why, latest first',
    input: pageInput,
    output: pageOf(decision),
  },
} satisfies RouteTable;
