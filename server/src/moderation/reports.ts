import { isAdult, LIMITS, type Evidence, type Parsed } from '@liftkin/domain';
import { and, between, eq, lt, ne } from 'drizzle-orm';
import { requireMember } from '../access/lookup';
import { isKnown } from '../access/visibility';
import { transact, type Call, type Context } from '../context';
import { only } from '../db/queries';
import { messages, participants, reports } from '../db/schema';
import { requireGym } from '../gyms/view';
import { discardPhoto, readPhoto, storePhoto } from '../members/photos';
import { Refusal } from '../refusal';
import { daysBefore } from '../time';

const MESSAGES_EITHER_SIDE = 3;

async function copyMessages(
  { db, viewer }: Call,
  messageId: string,
  targetId: string,
): Promise<Evidence['messages']> {
  const [reported] = await db
    .select({ conversationId: messages.conversationId, seq: messages.seq })
    .from(messages)
    .innerJoin(participants, eq(participants.conversationId, messages.conversationId))
    .where(
      and(
        eq(messages.id, messageId),
        eq(messages.senderId, targetId),
        eq(participants.memberId, viewer.id),
      ),
    );
  if (!reported) throw new Refusal('not_found', 'That message isn’t available.');

  const { conversationId, seq } = reported;
  const around = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        between(messages.seq, seq - MESSAGES_EITHER_SIDE, seq + MESSAGES_EITHER_SIDE),
      ),
    )
    .orderBy(messages.seq);

  const roles = { [targetId]: 'target', [viewer.id]: 'reporter' } as const;
  return around.map(({ id, senderId, body, sentAt }) => ({
    from: roles[senderId] ?? 'other',
    body,
    sentAt: sentAt.toISOString(),
    reported: id === messageId,
  }));
}

async function file(
  { db, viewer, now }: Call,
  report: Omit<typeof reports.$inferInsert, 'reporterId' | 'createdAt'>,
) {
  const row = { ...report, note: report.note || null, reporterId: viewer.id, createdAt: now };

  return only(await db.insert(reports).values(row).returning({ id: reports.id }));
}

export async function reportMember(
  call: Call,
  { targetUserId: targetId, ...complaint }: Parsed<'reportMember'>,
) {
  const target = await requireMember(call, targetId, isKnown);
  const copied = complaint.messageId ? await copyMessages(call, complaint.messageId, targetId) : [];
  const photo = target.photoId && (await readPhoto(call, target.photoId));
  await call.limiter.spend('reports', call.viewer.id);

  return transact(call, async tx =>
    file(tx, {
      ...complaint,
      targetId,
      involvesMinor: [call.viewer, target].some(
        ({ birthDate }) => birthDate && !isAdult(birthDate, call.now),
      ),
      evidence: { name: target.displayName ?? '', text: target.bio, messages: copied },
      photoId: photo ? await storePhoto(tx, photo) : null,
    }),
  );
}

export async function reportGym(call: Call, complaint: Parsed<'reportGym'>) {
  const { name, addressText } = await requireGym(call, complaint.gymId);
  await call.limiter.spend('reports', call.viewer.id);

  return file(call, {
    ...complaint,
    involvesMinor: false,
    evidence: { name, text: addressText, messages: [] },
  });
}

export function purgeReports(context: Context) {
  const madeBefore = daysBefore(context.now, LIMITS.keptDays.reports);

  return transact(context, async tx => {
    const purged = await tx.db
      .delete(reports)
      .where(and(ne(reports.status, 'open'), lt(reports.createdAt, madeBefore)))
      .returning();

    for (const { photoId } of purged) await discardPhoto(tx, photoId);
  });
}
