import { LIMITS, type Parsed } from '@liftkin/domain';
import { and, desc, eq, or, sql } from 'drizzle-orm';
import { requireMember } from '../access/lookup';
import { sight } from '../access/sight';
import { transactWith } from '../access/standing';
import { isSeen, mayBeAsked, mayBeAskedByCode, profileUnavailable } from '../access/visibility';
import type { Call } from '../context';
import { computed, only, param, prepared } from '../db/queries';
import { members, packRequests } from '../db/schema';
import { refresh, refreshOtherDevices } from '../live/rooms';
import { relationColumn } from '../members/cards';
import { markSeen, matching, notify, retract } from '../notifications/notify';
import { tooOften } from '../refusal';
import { requestAllowance } from './allowance';
import { holdsPackCode } from './codes';
import { link } from './links';

type Request = typeof packRequests.$inferSelect;

export function isBetween(a: string, b: string) {
  const { fromId, toId } = packRequests;

  return or(and(eq(fromId, a), eq(toId, b)), and(eq(fromId, b), eq(toId, a)));
}

export async function settle(
  tx: Call,
  request: Request,
  status: Exclude<Request['status'], 'pending'>,
) {
  const { id, fromId, toId } = request;
  await tx.db
    .update(packRequests)
    .set({ status, respondedAt: tx.now })
    .where(eq(packRequests.id, id));

  const itsNotification = matching({ kind: 'pack_request', memberId: toId, actorId: fromId });
  await (status === 'accepted' ? markSeen : retract)(tx, itsNotification);

  // The sender of a declined request hears nothing, not even that something changed.
  refresh(tx, status === 'declined' ? [toId] : [fromId, toId], 'pack');
  return { id, status };
}

export async function accept(tx: Call, request: Request, mutual: boolean) {
  const { fromId, toId } = request;
  await requireMember(tx, fromId, isSeen);
  await link(tx, fromId, mutual);

  await notify(tx, [fromId], { kind: 'request_accepted', actorId: toId });
  if (mutual) await notify(tx, [toId], { kind: 'request_accepted', actorId: fromId });

  return settle(tx, request, 'accepted');
}

async function open(tx: Call, toId: string, byCode: boolean) {
  const { nextRequestAt } = await requestAllowance(tx);
  if (nextRequestAt) {
    throw tooOften(
      `You can send ${LIMITS.pack.requestsPerDay} requests a day.`,
      tx.now,
      nextRequestAt,
    );
  }

  const fromId = tx.viewer.id;
  const request = only(
    await tx.db
      .insert(packRequests)
      .values({ fromId, toId, byCode, createdAt: tx.now })
      .returning(),
  );
  await notify(tx, [toId], { kind: 'pack_request', actorId: fromId });
  refresh(tx, [fromId, toId], 'pack');
  refreshOtherDevices(tx, 'people');

  return request;
}

const standingWith = prepared('standingWith', db =>
  db
    .select({
      relation: relationColumn,
      askable: computed<boolean>(mayBeAsked),
      askableByCode: computed<boolean>(sql`${mayBeAskedByCode} and ${holdsPackCode}`),
    })
    .from(members)
    .where(and(eq(members.id, param('toId')), isSeen)),
);

async function latestRequest(
  { db, viewer }: Call,
  otherId: string,
  status: 'pending' | 'accepted',
) {
  return only(
    await db
      .select()
      .from(packRequests)
      .where(and(isBetween(viewer.id, otherId), eq(packRequests.status, status)))
      .orderBy(desc(packRequests.createdAt))
      .limit(1),
  );
}

/** Sending again changes nothing, so a double tap or a retry gets the first answer. */
async function send(tx: Call, { toId, code }: Parsed<'sendRequest'>) {
  const [other] = await standingWith(tx.db).execute({ ...sight(tx), toId, code: code ?? null });
  if (!other) throw profileUnavailable();

  switch (other.relation.state) {
    case 'packmate':
      return latestRequest(tx, toId, 'accepted');
    case 'outgoing':
      return latestRequest(tx, toId, 'pending');
    case 'incoming':
      return accept(tx, await latestRequest(tx, toId, 'pending'), true);
    case 'none':
      if (!(code ? other.askableByCode : other.askable)) throw profileUnavailable();
      return open(tx, toId, other.askableByCode);
  }
}

export function sendRequest(call: Call, input: Parsed<'sendRequest'>) {
  const attempt = () => transactWith(call, [input.toId], tx => send(tx, input));

  return input.code ? call.limiter.guess('packCodeGuesses', call.viewer.id, attempt) : attempt();
}
