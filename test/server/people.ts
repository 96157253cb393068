import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { signAccessToken } from '../../server/src/auth/accessTokens';
import { createAccount } from '../../server/src/auth/credentials';
import { startSignIn } from '../../server/src/auth/signIns';
import { gyms, members } from '../../server/src/db/schema';
import { toGymRow } from '../../server/src/gyms/add';
import { apiClient, everyItem } from './client';
import { openSocket } from './socket';

export const PROFILE = {
  birthDate: '1995-05-20',
  displayName: 'Sam Reed',
  goal: 'strength',
  level: 'intermediate',
  preferredSlots: ['evening'],
  privacy: {},
};

/** Makes members and gyms around `centre`, on a running server. */
export function createTown({ url, server }, centre) {
  /** Signed in, but with no profile yet. Its token follows the server's clock, so it never expires. */
  async function account(email = `${randomUUID()}@example.com`) {
    const { id } = await createAccount(server.context(), email);
    const tokens = await startSignIn(server.context(), id);
    const token = () => signAccessToken(server.context(), tokens.refreshToken.split('.')[0]);

    return {
      id,
      email,
      tokens,
      token,
      api: apiClient(url, token),
      connect: async () => openSocket(url, await token()),
      /** Writes columns that no route sets, such as `role` and `createdAt`. */
      set: columns => server.db.update(members).set(columns).where(eq(members.id, id)),
    };
  }

  /** Onboarded, and findable at `at`. Takes any field of `PUT /me`. */
  async function member({ at = centre, email, ...fields } = {}) {
    const made = await account(email);
    const profile = await made.api.updateMe({ ...PROFILE, ...fields });
    if (at) await made.api.setArea(at);

    return { ...profile, ...made };
  }

  async function moderator(fields) {
    const made = await member(fields);
    await made.set({ role: 'moderator' });

    return made;
  }

  async function gym(fields) {
    const row = toGymRow(
      { name: 'Northside Barbell', addressText: '14 Foundry Lane', ...centre, ...fields },
      server.context().now,
    );
    const [made] = await server.db.insert(gyms).values(row).returning();

    return made;
  }

  /** The birth date of someone who turned `age` half a year ago. */
  function bornAged(age) {
    const date = new Date(server.context().now);
    date.setUTCMonth(date.getUTCMonth() - 12 * age - 6);

    return date.toISOString().slice(0, 10);
  }

  const crowd = (size, fields = () => ({})) =>
    Promise.all(Array.from({ length: size }, (_, index) => member(fields(index))));

  return { centre, account, member, moderator, crowd, gym, bornAged };
}

/** Makes two members packmates, and gives their conversation's id. */
export async function befriend(asker, other) {
  const { code } = await other.api.createPackCode();
  await other.api.acceptRequest(await asker.api.sendRequest({ toId: other.id, code }));

  return (await asker.api.getMember({ id: other.id })).relation.conversationId;
}

export const checkInAt = (member, { id, lat, lng }, fields) =>
  member.api.checkIn({ gymId: id, lat, lng, ...fields });

export const kindsInInbox = async ({ api }) =>
  (await everyItem(api.listNotifications)).map(({ kind }) => kind);
