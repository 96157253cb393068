import { sql, type Column } from 'drizzle-orm';
import {
  blocks,
  checkIns,
  favoriteGyms,
  gyms,
  members,
  packLinks,
  packRequests,
  packWaits,
  participants,
} from '../db/schema';
import { NOW, VIEWER } from './sight';

/* Plain facts about the viewer and the row of `members` in hand. `visibility.ts` makes rules of them. */

const isPair = (a: Column, b: Column) =>
  sql`(${a} = ${VIEWER} and ${b} = ${members.id} or ${b} = ${VIEWER} and ${a} = ${members.id})`;

export const isViewer = sql`${members.id} = ${VIEWER}`;

export const isTheirLink = sql`${packLinks.memberA} = least(${members.id}, ${VIEWER})
  and ${packLinks.memberB} = greatest(${members.id}, ${VIEWER})`;

export const packmateIds = sql`(
  select ${packLinks.memberB} from ${packLinks} where ${packLinks.memberA} = ${VIEWER}
  union all
  select ${packLinks.memberA} from ${packLinks} where ${packLinks.memberB} = ${VIEWER})`;

export const isPackmate = sql`${members.id} = any(array${packmateIds})`;

export const isPending = sql`${packRequests.status} = 'pending'`;

export const isTheirPendingRequest = sql`${isPending}
  and least(${packRequests.fromId}, ${packRequests.toId}) = least(${members.id}, ${VIEWER})
  and greatest(${packRequests.fromId}, ${packRequests.toId}) = greatest(${members.id}, ${VIEWER})`;

export const hasAskedViewer = sql`${members.id} = any(array(
  select ${packRequests.fromId} from ${packRequests} where ${packRequests.toId} = ${VIEWER} and ${isPending}))`;

const askedByViewer = sql`
  select ${packRequests.toId} from ${packRequests} where ${packRequests.fromId} = ${VIEWER} and ${isPending}`;

export const isAskedByViewer = sql`${members.id} = any(array(${askedByViewer}))`;

export const isAskedByCode = sql`${members.id} = any(array(${askedByViewer} and ${packRequests.byCode}))`;

export const hasEverAsked = sql`exists (
  select from ${packRequests} where ${isPair(packRequests.fromId, packRequests.toId)})`;

export const isBlockedByViewer = sql`${members.id} = any(array(
  select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${VIEWER}))`;

export const hasBlockedViewer = sql`${members.id} = any(array(
  select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${VIEWER}))`;

/** They declined or removed the viewer within the last 30 days. */
export const hasTurnedViewerDown = sql`${members.id} = any(array(
  select ${packWaits.otherId} from ${packWaits}
  where ${packWaits.memberId} = ${VIEWER} and ${packWaits.until} > ${NOW}))`;

export const sharesConversation = sql`exists (
  select from ${participants} where ${participants.memberId} = ${members.id}
  and ${participants.conversationId} in (
    select ${participants.conversationId} from ${participants} where ${participants.memberId} = ${VIEWER}))`;

export const viewerFavoriteIds = sql`array(
  select ${gyms.id} from ${favoriteGyms} join ${gyms} on ${gyms.id} = ${favoriteGyms.gymId}
  where ${favoriteGyms.memberId} = ${VIEWER} and not ${gyms.hidden})`;

export const sharesFavorite = sql`${viewerFavoriteIds} && array(
  select ${favoriteGyms.gymId} from ${favoriteGyms} where ${favoriteGyms.memberId} = ${members.id})`;

export const isActiveCheckIn = sql`${checkIns.endedAt} is null and ${checkIns.endsAt} > ${NOW}`;

/** Where the viewer is checked in, shared or not. */
const viewerGymId = sql`(
  select ${checkIns.gymId} from ${checkIns} where ${checkIns.memberId} = ${VIEWER} and ${isActiveCheckIn})`;

export const idsAtViewerGym = sql`(
  select ${checkIns.memberId} from ${checkIns} where ${checkIns.gymId} = ${viewerGymId} and ${isActiveCheckIn})`;

/** An unshared check-in changes nothing that others can observe. */
export const trainsBesideViewer = sql`(${members.shareCheckins} and ${members.id} in ${idsAtViewerGym})`;
