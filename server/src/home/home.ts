import { sql } from 'drizzle-orm';
import { sight, VIEWER } from '../access/sight';
import { packmateIds } from '../access/ties';
import type { Call } from '../context';
import { computed, only, prepared } from '../db/queries';
import { messages, packRequests, sessionInvites } from '../db/schema';
import { getCheckIn } from '../gyms/checkIns';
import { listFavorites } from '../gyms/favorites';
import { rosterOf } from '../gyms/roster';
import { unseenCount } from '../notifications/inbox';
import { listRequests, requestCounts } from '../packs/lists';
import { invitationCount, listSessions } from '../sessions/view';

const PREVIEW_SIZE = 3;

const ONE_ROW = sql`(select) one_row`;

const tallies = prepared('homeTallies', db =>
  db
    .select({
      requestCount: requestCounts.incoming,
      sentRequest: computed<boolean>(
        sql`exists (select from ${packRequests} where ${packRequests.fromId} = ${VIEWER}) or exists ${packmateIds}`,
      ),
      saidHello: computed<boolean>(
        sql`exists (select from ${messages} where ${messages.senderId} = ${VIEWER})`,
      ),
      plannedSession: computed<boolean>(sql`exists (
        select from ${sessionInvites} where ${sessionInvites.memberId} = ${VIEWER} and ${sessionInvites.reply} = 'going')`),
    })
    .from(ONE_ROW),
);

async function checkInCard(call: Call) {
  const { current } = await getCheckIn(call);
  if (!current) return null;

  const others = await rosterOf(call, current.gymId);
  return { ...current, others: others.slice(0, PREVIEW_SIZE), othersCount: others.length };
}

export async function getHome(call: Call) {
  const [checkIn, favorites, sessions, requests, counted] = await Promise.all([
    checkInCard(call),
    listFavorites(call),
    listSessions(call, { when: 'upcoming' }),
    listRequests(call, { box: 'incoming' }),
    tallies(call.db).execute(sight(call)),
  ]);
  const { requestCount, ...steps } = only(counted);

  return {
    checkIn,
    favorites: favorites.items,
    sessions: sessions.items.filter(({ myReply }) => myReply !== 'declined').slice(0, PREVIEW_SIZE),
    requests: requests.items.slice(0, PREVIEW_SIZE),
    requestCount,
    firstSteps: {
      ...steps,
      savedGym: favorites.items.length > 0,
      checkedIn: call.viewer.hasCheckedIn,
    },
  };
}

const badges = prepared('badges', db =>
  db
    .select({
      requests: requestCounts.incoming,
      invitations: invitationCount,
      activity: unseenCount,
    })
    .from(ONE_ROW),
);

export async function getBadges(call: Call) {
  return only(await badges(call.db).execute(sight(call)));
}
