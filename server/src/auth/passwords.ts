import type { Parsed } from '@liftkin/domain';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { eq } from 'drizzle-orm';
import { requireActive } from '../access/standing';
import { transact, type Account, type Call, type Visit } from '../context';
import { credentials } from '../db/schema';
import { invalidField, Refusal } from '../refusal';
import { findByEmail, replacePassword } from './credentials';
import { limitGuess } from './guessing';
import { startSignIn } from './signIns';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

/** Keyboards differ in how they compose an accent. */
const asTyped = (password: string) => password.normalize('NFKC');

export function refuseCommonPassword(password: string) {
  if (COMMON_PASSWORDS.has(password.toLowerCase()) || new Set(password).size === 1) {
    throw invalidField('password', 'That password is too common. Try a few unrelated words.');
  }
}

/** Argon2id, at the library's OWASP-recommended cost. */
export const hashPassword = (password: string) => hash(asTyped(password));

/** Takes as long without a stored hash as with one, so timing gives no address away. */
async function matches(passwordHash: string | null | undefined, password: string) {
  if (passwordHash) return verify(passwordHash, asTyped(password));

  await hashPassword(password);
  return false;
}

export async function signInWithPassword(
  visit: Visit,
  { email, password }: Parsed<'signInWithPassword'>,
) {
  const account = await limitGuess(visit, 'passwordGuessesByAddress', email, async () => {
    const found = await findByEmail(visit, email);

    if (!(await matches(found?.passwordHash, password)) || !found) {
      throw new Refusal('wrong_credentials', 'That e-mail and password don’t match.');
    }
    return found.account;
  });

  requireActive(visit, account);
  return startSignIn(visit, account.id);
}

export async function setPassword(
  call: Call<Account>,
  { currentPassword = '', password }: Parsed<'setPassword'>,
) {
  const { id } = call.viewer;
  refuseCommonPassword(password);

  const [current] = await call.db.select().from(credentials).where(eq(credentials.memberId, id));
  await call.limiter.guess('passwordGuessesByAddress', id, async () => {
    if (current?.passwordHash && !(await matches(current.passwordHash, currentPassword))) {
      throw invalidField('currentPassword', 'That isn’t your current password.');
    }
  });

  const passwordHash = await hashPassword(password);
  await transact(call, tx => replacePassword(tx, id, passwordHash, call.signInId));
}
