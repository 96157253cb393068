import type { EventInput } from '@liftkin/domain';
import { and, eq, lt, or, sql } from 'drizzle-orm';
import type { Call } from '../context';
import { param, prepared } from '../db/queries';
import { messages, participants } from '../db/schema';
import { emitTo } from '../live/rooms';
import { markSeen, matching } from '../notifications/notify';
import { requireReadable } from './history';

type Progress = EventInput<'message:read'>;

/** Markers only ever move forward. It gives a row if one moved. */
const advanceMarkers = prepared('advanceMarkers', db =>
  db
    .update(participants)
    .set({
      deliveredSeq: sql`greatest(${participants.deliveredSeq}, ${param('deliveredSeq')})`,
      readSeq: sql`greatest(${participants.readSeq}, ${param('readSeq')})`,
    })
    .where(
      and(
        eq(participants.conversationId, param('conversationId')),
        eq(participants.memberId, param('userId')),
        or(
          lt(participants.deliveredSeq, param('deliveredSeq')),
          lt(participants.readSeq, param('readSeq')),
        ),
      ),
    )
    .returning(),
);

async function recordProgress(
  call: Call,
  event: 'message:delivered' | 'message:read',
  progress: Progress,
) {
  const { lastSeq, heardIds } = await requireReadable(call, progress.conversationId);
  const seq = Math.min(progress.seq, lastSeq);
  const receipt = { conversationId: progress.conversationId, userId: call.viewer.id, seq };

  const readSeq = event === 'message:read' ? seq : 0;
  const [moved] = await advanceMarkers(call.db).execute({ ...receipt, deliveredSeq: seq, readSeq });
  if (moved) emitTo(call, heardIds, event, receipt);

  return heardIds;
}

export async function markDelivered(call: Call, progress: Progress) {
  await recordProgress(call, 'message:delivered', progress);
}

export async function markRead(call: Call, progress: Progress) {
  const { conversationId, seq } = progress;
  const memberId = call.viewer.id;
  const heardIds = await recordProgress(call, 'message:read', progress);

  const nothingNewer = sql`not exists (
    select from ${messages} where ${messages.conversationId} = ${conversationId} and ${messages.seq} > ${seq}
    and ${messages.senderId} in ${heardIds} and ${messages.senderId} <> ${memberId})`;
  await markSeen(call, and(matching({ memberId, conversationId }), nothingNewer));
}
