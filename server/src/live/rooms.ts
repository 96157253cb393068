import type { ServerEvents, Topic } from '@liftkin/domain';
import type { Call, Context } from '../context';

export const memberRoom = (memberId: string) => `member:${memberId}`;
export const signInRoom = (signInId: string) => `sign-in:${signInId}`;

/** Holds the sockets that have this gym or member on screen. */
export const watchRoom = (id: string) => `watch:${id}`;

export function emitTo<Event extends keyof ServerEvents>(
  context: Context,
  memberIds: string[],
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
) {
  // Socket.IO reads "no rooms" as "everyone".
  if (memberIds.length === 0) return;

  context.afterCommit(({ relay }) =>
    relay({ rooms: memberIds.map(memberRoom), except: [], event, payload }),
  );
}

/** Tells these members' devices which subjects to ask about again. */
export function refresh(context: Context, memberIds: string[], ...topics: Topic[]) {
  emitTo(context, memberIds, 'changed', { topics });
}

export function disconnect(context: Context, room: string) {
  context.afterCommit(({ sockets }) => sockets.in(room).disconnectSockets(true));
}

export async function watchersOf({ sockets }: Context, id: string) {
  const watching = await sockets.in(watchRoom(id)).fetchSockets();

  return watching.map(socket => socket.data.memberId);
}

/** For a change that the calling device has already drawn for itself. */
export function refreshOtherDevices({ afterCommit, viewer, signInId }: Call, ...topics: Topic[]) {
  const devices = { rooms: [memberRoom(viewer.id)], except: [signInRoom(signInId)] };

  afterCommit(({ relay }) => relay({ ...devices, event: 'changed', payload: [{ topics }] }));
}
