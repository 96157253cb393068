import type { Parsed } from '@liftkin/domain';
import { and, eq } from 'drizzle-orm';
import { transactWith } from '../access/standing';
import type { Call } from '../context';
import { packRequests } from '../db/schema';
import { Refusal } from '../refusal';
import { makeWait } from './links';
import { accept, settle } from './requests';

type Request = typeof packRequests.$inferSelect;

const NO_LONGER_OPEN = 'That request is no longer open.';

/** Runs `answer` on a request of the caller's, as it stands once both of its people are locked. */
async function withRequest<Outcome>(
  call: Call,
  id: string,
  side: 'fromId' | 'toId',
  answer: (tx: Call, request: Request) => Promise<Outcome>,
) {
  async function read({ db }: Call) {
    const [request] = await db
      .select()
      .from(packRequests)
      .where(and(eq(packRequests.id, id), eq(packRequests[side], call.viewer.id)));
    if (!request) throw new Refusal('not_found', NO_LONGER_OPEN);

    return request;
  }

  const { fromId, toId } = await read(call);
  return transactWith(call, [fromId, toId], async tx => answer(tx, await read(tx)));
}

export function acceptRequest(call: Call, { id }: Parsed<'acceptRequest'>) {
  return withRequest(call, id, 'toId', async (tx, request) => {
    if (request.status === 'accepted') return request;
    if (request.status !== 'pending') throw new Refusal('conflict', NO_LONGER_OPEN);

    return accept(tx, request, false);
  });
}

export function declineRequest(call: Call, { id }: Parsed<'declineRequest'>) {
  return withRequest(call, id, 'toId', async (tx, request) => {
    if (request.status === 'declined') return request;
    if (request.status !== 'pending') throw new Refusal('conflict', NO_LONGER_OPEN);

    await makeWait(tx, request.fromId);
    return settle(tx, request, 'declined');
  });
}

export function cancelRequest(call: Call, { id }: Parsed<'cancelRequest'>) {
  return withRequest(call, id, 'fromId', async (tx, request) => {
    if (request.status === 'accepted') {
      throw new Refusal('conflict', 'That request has already been accepted.');
    }

    // A declined request answers as a cancelled one does, so that nothing reveals the decline.
    return request.status === 'pending'
      ? settle(tx, request, 'cancelled')
      : { id, status: 'cancelled' as const };
  });
}
