import { randomInt } from 'node:crypto';
import { LIMITS, type Parsed } from '@liftkin/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { requireActive } from '../access/standing';
import { transact, type Context, type Visit } from '../context';
import { signInCodes } from '../db/schema';
import { composeMail } from '../mail/letter';
import { invalidField, Refusal } from '../refusal';
import { keyedHash } from '../secrets';
import { createAccount, findByEmail, replacePassword } from './credentials';
import { limitGuess } from './guessing';
import { hashPassword, refuseCommonPassword } from './passwords';
import { startSignIn } from './signIns';

const { digits, minutes, tries } = LIMITS.signInCode;

const expiredCode = () =>
  invalidField('code', 'That code has expired. Ask for a new one.', 'expired_code');

function hashesOf(context: Context, email: string, code: string) {
  return {
    emailHash: keyedHash(context, 'address', email),
    codeHash: keyedHash(context, 'code', `${email}:${code}`),
  };
}

async function mailCode({ mailer, log }: Context, to: string, code: string) {
  const mail = composeMail({
    to,
    subject: 'Your Liftkin code',
    heading: 'Here’s your code',
    paragraphs: [`Enter it in Liftkin within ${minutes} minutes. It works once.`],
    code,
    footnote: 'If you didn’t ask for it, you can ignore this e-mail. Never share it with anyone.',
  });

  try {
    await mailer.send(mail);
  } catch (err) {
    log.error({ err }, 'Could not send a sign-in code');
    throw new Refusal('unavailable', 'We couldn’t send the e-mail just now. Please try again.');
  }
}

export async function requestCode(visit: Visit, { email }: Parsed<'requestCode'>) {
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const { emailHash, codeHash } = hashesOf(visit, email, code);

  await visit.limiter.spend('codesByNetwork', keyedHash(visit, 'network', visit.ip));
  await visit.limiter.spend('codesByAddress', emailHash);

  const fresh = { codeHash, tries: 0, expiresAt: addMinutes(visit.now, minutes) };
  await visit.db
    .insert(signInCodes)
    .values({ emailHash, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });

  await mailCode(visit, email, code);
}

/** Uses up one try. It runs outside any transaction, so that a wrong guess stays counted. */
async function tryCode({ db, now }: Context, { emailHash, codeHash }: ReturnType<typeof hashesOf>) {
  const [stored] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.tries, tries),
      ),
    )
    .returning();

  if (!stored) throw expiredCode();
  if (stored.codeHash !== codeHash) {
    throw invalidField(
      'code',
      'That code isn’t right. Check the latest e-mail from us.',
      'wrong_code',
    );
  }
}

export async function verifyCode(visit: Visit, { email, code, password }: Parsed<'verifyCode'>) {
  if (password) refuseCommonPassword(password);

  const hashes = hashesOf(visit, email, code);
  await limitGuess(visit, 'codeGuessesByAddress', email, () => tryCode(visit, hashes));
  const passwordHash = password && (await hashPassword(password));

  return transact(visit, async tx => {
    const [used] = await tx.db
      .delete(signInCodes)
      .where(
        and(eq(signInCodes.emailHash, hashes.emailHash), eq(signInCodes.codeHash, hashes.codeHash)),
      )
      .returning();
    if (!used) throw expiredCode();

    const account = (await findByEmail(tx, email))?.account ?? (await createAccount(tx, email));
    requireActive(tx, account);
    if (passwordHash) await replacePassword(tx, account.id, passwordHash);

    return startSignIn(tx, account.id);
  });
}

export async function purgeCodes({ db, now }: Context) {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
}
