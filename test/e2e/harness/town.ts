import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import { actAs } from '../../../dev/seed/actors';
import { seedTown } from '../../../dev/seed/seedTown';
import { createDatabase, dropDatabase, urlOfDatabase } from '../../../dev/server/database';
import { createMailbox } from '../../../dev/server/mailbox';
import { startDevServer } from '../../../dev/server/startDevServer';
import { TOWN_CENTRE } from '../../../dev/town';
import { connect } from '../../../server/src/db/connect';
import { JOBS } from '../../../server/src/jobs';
import { createLog } from '../../../server/src/log';
import { apiClient } from '../../server/client';
import { createTown } from '../../server/people';
import { SITE } from './site';

export type Town = Awaited<ReturnType<typeof startTown>>;

/** The real server on an empty database, for one test. Its clock runs, and can be put forward. */
export async function startTown() {
  const database = `${process.env.TEMPLATE_DATABASE}_${randomBytes(4).toString('hex')}`;
  await createDatabase(database, process.env.TEMPLATE_DATABASE);

  let aheadMs = 0;
  const clock = () => new Date(Date.now() + aheadMs);
  const log = createLog('error');
  const db = connect(urlOfDatabase(database), log);
  const mailbox = createMailbox();
  const { url, server, close } = await startDevServer({ db, log, clock, mailbox, site: SITE });

  return {
    ...createTown({ url, server }, TOWN_CENTRE),
    url,
    db,
    mailbox,
    context: server.context,
    api: apiClient(url),
    advance: (ms: number) => (aheadMs += ms),
    fromNow: (ms: number) => new Date(clock().getTime() + ms).toISOString(),
    runJob: (name: keyof typeof JOBS) => JOBS[name](server.context()),

    /** Fills the town as `npm run dev` does. */
    seed: () => seedTown(server.context()),
    resident: async (firstName: string) => (await actAs(server.context(), firstName)).viewer,

    /** Waits for a sign-in code to reach this address, and gives the latest. */
    async lastCode(email: string) {
      const find = () => mailbox.mails.find(({ to, code }) => to === email && code)?.code;

      await expect.poll(find, { message: `a code for ${email}` }).toBeDefined();
      return find();
    },

    async stop() {
      await close();
      await db.$client.end();
      await dropDatabase(database);
    },
  };
}

/** Sends messages as a member who has no phone open. */
export async function say(member, conversationId: string, ...bodies: string[]) {
  const { socket, send } = await member.connect();

  for (const body of bodies) expect(await send(conversationId, body)).toMatchObject({ ok: true });
  socket.close();
}
