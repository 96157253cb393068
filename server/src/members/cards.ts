import { scoreMatch, type Relation } from '@liftkin/domain';
import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { intersection } from 'es-toolkit';
import { VIEWER } from '../access/sight';
import { isTheirLink, isTheirPendingRequest } from '../access/ties';
import type { Call } from '../context';
import { computed, present } from '../db/queries';
import { members, packLinks, packRequests } from '../db/schema';
import { withPhotoUrl } from '../photoUrl';

export const relationColumn = computed<Relation>(sql`coalesce(
  (select json_build_object(
     'state', 'packmate',
     'conversationId', ${packLinks.conversationId},
     'since', ${packLinks.since},
     'mutual', ${packLinks.mutual})
   from ${packLinks} where ${isTheirLink}),
  (select json_build_object(
     'state', case when ${packRequests.fromId} = ${VIEWER} then 'outgoing' else 'incoming' end,
     'requestId', ${packRequests.id})
   from ${packRequests} where ${isTheirPendingRequest}),
  json_build_object('state', 'none'))`);

export const cardColumns = {
  id: members.id,
  displayName: present(members.displayName),
  photoId: members.photoId,
  goal: present(members.goal),
  level: present(members.level),
  preferredSlots: members.preferredSlots,
  styles: members.styles,
  helpsBeginners: members.helpsBeginners,
  bio: members.bio,
  createdAt: members.createdAt,
  relation: relationColumn,
};

export function toCard<Row extends SelectResultFields<typeof cardColumns>>(call: Call, row: Row) {
  const { viewer } = call;

  return {
    ...withPhotoUrl(call, row),
    memberSince: row.createdAt.getUTCFullYear(),
    match: { ...scoreMatch(viewer, row), sharedStyles: intersection(row.styles, viewer.styles) },
  };
}
