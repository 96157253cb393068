import type { Parsed, Topic } from '@liftkin/domain';
import { and, eq } from 'drizzle-orm';
import { requireMember } from '../access/lookup';
import { sight, VIEWER } from '../access/sight';
import { transactWith } from '../access/standing';
import { isPending } from '../access/ties';
import { isActive, isKnown } from '../access/visibility';
import type { Call } from '../context';
import { before, latestFirst, PAGE_LIMIT, toPage } from '../db/paging';
import { prepared, present } from '../db/queries';
import { blocks, members, packRequests } from '../db/schema';
import { refresh } from '../live/rooms';
import { withPhotoUrl } from '../photoUrl';
import { unlink } from './links';
import { isBetween, settle } from './requests';

const WHEREVER_PEOPLE_SHOW: Topic[] = [
  'people',
  'pack',
  'gyms',
  'chats',
  'sessions',
  'notifications',
];

export function block(call: Call, { memberId: blockedId }: Parsed<'block'>) {
  const blockerId = call.viewer.id;

  return transactWith(call, [blockedId], async tx => {
    await requireMember(tx, blockedId, isKnown);

    const [added] = await tx.db
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: tx.now })
      .onConflictDoNothing()
      .returning();
    if (!added) return;

    const [request] = await tx.db
      .select()
      .from(packRequests)
      .where(and(isBetween(blockerId, blockedId), isPending));
    if (request) await settle(tx, request, 'cancelled');
    await unlink(tx, blockedId);
    refresh(tx, [blockerId, blockedId], ...WHEREVER_PEOPLE_SHOW);
  });
}

export async function unblock(call: Call, { memberId: blockedId }: Parsed<'unblock'>) {
  const [lifted] = await call.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, call.viewer.id), eq(blocks.blockedId, blockedId)))
    .returning();

  if (lifted) refresh(call, [lifted.blockerId, blockedId], ...WHEREVER_PEOPLE_SHOW);
}

const newest = latestFirst(blocks.createdAt, blocks.blockedId);

const blocked = prepared('blocked', db =>
  db
    .select({
      id: members.id,
      displayName: present(members.displayName),
      photoId: members.photoId,
      blockedAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(members, eq(members.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, VIEWER), isActive, newest.isPastCursor))
    .orderBy(...newest.order)
    .limit(PAGE_LIMIT),
);

export async function listBlocks(call: Call, { cursor }: Parsed<'listBlocks'>) {
  const rows = await blocked(call.db).execute({ ...sight(call), ...before(cursor) });

  return toPage(
    rows.map(row => withPhotoUrl(call, row)),
    last => [last.blockedAt, last.id],
  );
}
