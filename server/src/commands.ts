import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { emailAddress } from '@liftkin/domain';
import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { deleteMe } from './account/deletion';
import { findByEmail } from './auth/credentials';
import type { Account } from './context';
import { connect, type Db } from './db/connect';
import { migrate } from './db/migrate';
import { members } from './db/schema';
import { readGymFile } from './gyms/csv';
import { importGyms } from './gyms/import';
import { createLog } from './log';
import { composeMail } from './mail/letter';
import { smtpMailer } from './mail/mailer';
import { openServer } from './production';
import { parseOrRefuse } from './refusal';
import { readDatabaseUrl, readSettings } from './settings';

type Command = (
  argument: string,
  env: NodeJS.ProcessEnv,
  say: (line: string) => void,
) => Promise<void>;

const MOST_ROWS_NAMED = 10;

async function withDatabase<Result>(env: NodeJS.ProcessEnv, work: (db: Db) => Promise<Result>) {
  const db = connect(readDatabaseUrl(env), createLog('silent'));

  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.$client.end();
  }
}

async function accountOf(db: Db, email: string) {
  const found = await findByEmail({ db }, parseOrRefuse(emailAddress, email));
  if (!found) throw new Error(`Nobody has signed up as ${email}.`);

  return found.account;
}

const setRole =
  (role: Account['role']): Command =>
  (email, env, say) =>
    withDatabase(env, async db => {
      const { id } = await accountOf(db, email);
      await db.update(members).set({ role }).where(eq(members.id, id));
      say(`${email} is now a ${role}.`);
    });

const importFile: Command = async (file, env, say) => {
  // npm runs this in the workspace's folder, and notes the one that it was called from.
  const lines = readGymFile(await readFile(path.resolve(env.INIT_CWD ?? '', file)));

  await withDatabase(env, async db => {
    const { added, skipped } = await importGyms(db, lines, new Date(), done =>
      say(`${done} of ${lines.length} rows`),
    );
    say(`Added ${added}, skipped ${skipped.length}.`);

    for (const [problem, alike] of Object.entries(groupBy(skipped, line => line.problem))) {
      const rows = alike
        .slice(0, MOST_ROWS_NAMED)
        .map(({ row }) => row)
        .join(', ');
      say(
        `  ${alike.length} × ${problem} (row ${rows}${alike.length > MOST_ROWS_NAMED ? ', …' : ''})`,
      );
    }
  });
};

const testMail: Command = async (email, env, say) => {
  const { smtpUrl, mailFrom } = readSettings(env);

  await smtpMailer(smtpUrl, mailFrom).send(
    composeMail({
      to: parseOrRefuse(emailAddress, email),
      subject: 'Liftkin can send mail',
      heading: 'It works',
      paragraphs: ['Sign-in codes will arrive the same way.'],
      footnote: 'Sent by the test-mail command.',
    }),
  );
  say(`The mail server accepted a message for ${email}.`);
};

const deleteAccount: Command = async (email, env, say) => {
  const viewer = await withDatabase(env, db => accountOf(db, email));
  const { server } = await openServer(env);

  try {
    await deleteMe({ ...server.context(), viewer, signInId: randomUUID() }, {});
    say(`The account of ${email} is deleted.`);
  } finally {
    await server.close();
    await server.db.$client.end();
  }
};

export const COMMANDS = new Map([
  ['promote', { takes: 'EMAIL', run: setRole('moderator') }],
  ['demote', { takes: 'EMAIL', run: setRole('member') }],
  ['import-gyms', { takes: 'FILE', run: importFile }],
  ['test-mail', { takes: 'EMAIL', run: testMail }],
  ['delete-account', { takes: 'EMAIL', run: deleteAccount }],
]);
