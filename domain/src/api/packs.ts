import { z } from 'zod';
import { card } from './cards';
import { byId, byMemberId, id, instant, withLength } from './fields';
import { noContent, noInput, pageInput, pageOf, type RouteTable } from './route';

export const REQUEST_STATUSES = ['pending', 'accepted', 'declined', 'cancelled'] as const;

/** A code as someone types it: any case, with or without spaces and dashes. */
const typedPackCode = withLength(
  z.string('Enter a pack code.').overwrite(code => code.replace(/[\s\-–—]/g, '').toUpperCase()),
  { min: 1, max: 40 },
);

export const packRequest = z.object({ id, createdAt: instant, member: card });
export type PackRequest = z.output<typeof packRequest>;

const requestOutcome = z.object({ id, status: z.enum(REQUEST_STATUSES) });

const packCode = z.object({ code: z.string(), expiresAt: instant });

const packSummary = z.object({
  size: z.number(),
  incoming: z.number(),
  outgoing: z.number(),
  requestsLeft: z.number(),
  /** With none left: when the next one frees up. */
  nextRequestAt: instant.nullable(),
});
export type PackSummary = z.output<typeof packSummary>;

export const packRoutes = {
  sendRequest: {
    method: 'POST',
    path: '/requests',
    access: 'member',
    summary: 'Ask someone into the pack. If they asked too, both are accepted. Safe to repeat',
    input: z.object({ toId: id, code: typedPackCode.optional() }),
    output: requestOutcome,
  },
  listRequests: {
    method: 'GET',
    path: '/requests',
    access: 'member',
    summary: 'Pending requests, latest first',
    input: pageInput.extend({
      box: z.enum(['incoming', 'outgoing'], 'Choose incoming or outgoing.'),
    }),
    output: pageOf(packRequest),
  },
  acceptRequest: {
    method: 'POST',
    path: '/requests/:id/accept',
    access: 'member',
    summary: 'Accept a request, making the link and its conversation',
    input: byId,
    output: requestOutcome,
  },
  declineRequest: {
    method: 'POST',
    path: '/requests/:id/decline',
    access: 'member',
    summary: 'Decline a request. Nobody is notified',
    input: byId,
    output: requestOutcome,
  },
  cancelRequest: {
    method: 'POST',
    path: '/requests/:id/cancel',
    access: 'member',
    summary: 'Take a request back',
    input: byId,
    output: requestOutcome,
  },
  listPack: {
    method: 'GET',
    path: '/pack',
    access: 'member',
    summary: 'The whole pack, by name',
    input: noInput,
    output: pageOf(card),
  },
  getPackSummary: {
    method: 'GET',
    path: '/pack/summary',
    access: 'member',
    summary: 'How full the pack is, and how many requests are left',
    input: noInput,
    output: packSummary,
  },
  removePackmate: {
    method: 'DELETE',
    path: '/pack/:memberId',
    access: 'member',
    summary: 'End a link. The chat stays, read-only',
    input: byMemberId,
    output: noContent,
  },
  getPackCode: {
    method: 'GET',
    path: '/me/pack-code',
    access: 'member',
    summary: 'The caller’s pack code, if one is valid',
    input: noInput,
    output: z.object({ current: packCode.nullable() }),
  },
  createPackCode: {
    method: 'POST',
    path: '/me/pack-code',
    access: 'member',
    summary: 'Make a pack code, replacing any earlier one',
    input: noInput,
    output: packCode,
  },
  revokePackCode: {
    method: 'DELETE',
    path: '/me/pack-code',
    access: 'member',
    summary: 'Revoke the pack code',
    input: noInput,
    output: noContent,
  },
  lookUpPackCode: {
    method: 'POST',
    path: '/pack-codes/lookup',
    access: 'member',
    summary: 'The card of a code’s owner',
    input: z.object({ code: typedPackCode }),
    output: card,
  },
} satisfies RouteTable;
