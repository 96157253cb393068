import { z } from 'zod';
import { LIMITS } from '../limits';
import { person } from './cards';
import { byId, byMemberId, id, paragraph } from './fields';
import { noContent, noInput, pageInput, pageOf, type RouteTable } from './route';

export const REPORT_REASONS = ['spam', 'harassment', 'fake', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportFields = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: paragraph(LIMITS.reportNote).optional(),
});

export const safetyRoutes = {
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'member',
    summary: 'People whom the caller has blocked, latest first',
    input: pageInput,
    output: pageOf(person),
  },
  block: {
    method: 'PUT',
    path: '/blocks/:memberId',
    access: 'member',
    summary: 'Block someone, ending the link, requests and invitations between the two',
    input: byMemberId,
    output: noContent,
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:memberId',
    access: 'member',
    summary: 'Lift a block. It restores no link',
    input: byMemberId,
    output: noContent,
  },
  reportMember: {
    method: 'POST',
    path: '/reports',
    access: 'member',
    summary: 'Report a member, or one of their messages',
    input: reportFields.extend({ targetUserId: id, messageId: id.optional() }),
    output: byId,
  },
  reportGym: {
    method: 'POST',
    path: '/gyms/:gymId/reports',
    access: 'member',
    summary: 'Report a gym',
    input: reportFields.extend({ gymId: id }),
    output: byId,
  },
  getSupport: {
    method: 'GET',
    path: '/support',
    access: 'public',
    summary: 'Where to write for help',
    input: noInput,
    output: z.object({ email: z.string() }),
  },
} satisfies RouteTable;
