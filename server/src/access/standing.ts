import { ONBOARDED, type Access } from '@liftkin/domain';
import { asc, sql } from 'drizzle-orm';
import { transact, type Account, type Call, type Context, type Member } from '../context';
import { param, prepared } from '../db/queries';
import { members } from '../db/schema';
import { Refusal } from '../refusal';

export const signedOut = () => new Refusal('signed_out', 'Please sign in again.');

/** The `members_profile_complete` constraint vouches for the fields. */
export function isOnboarded(account: Account): account is Member {
  return account.onboardingStep === ONBOARDED;
}

export function requireActive({ settings }: Context, account: Account) {
  if (account.status === 'deleted') throw signedOut();

  if (account.status === 'suspended') {
    const appeal = `If you think that is a mistake, write to ${settings.supportEmail}.`;
    throw new Refusal(
      'suspended',
      `Your account is suspended: “${account.suspensionReason}” ${appeal}`,
    );
  }
}

export function requireOnboarded(account: Account): asserts account is Member {
  if (!isOnboarded(account)) {
    throw new Refusal('onboarding_unfinished', 'Finish setting up your profile first.');
  }
}

export function requireAccess(account: Account, access: Exclude<Access, 'public'>) {
  if (access !== 'signedIn') requireOnboarded(account);

  if (access === 'moderator' && account.role !== 'moderator') {
    throw new Refusal('not_allowed', 'Only moderators can do that.');
  }
}

/** Always locking in id order is what keeps two changes between the same people from deadlocking. */
const lockedMembers = prepared('lockedMembers', db =>
  db
    .select()
    .from(members)
    .where(sql`${members.id} = any(${param('ids')})`)
    .orderBy(asc(members.id))
    .for('no key update'),
);

export const lockMembers = ({ db }: Context, ids: string[]) => lockedMembers(db).execute({ ids });

/**
 * A transaction in which nothing else changes the caller or these others. The caller is read
 * again under the lock, so a suspension or deletion that came first is honoured.
 */
export function transactWith<Viewer extends Account, Result>(
  call: Call<Viewer>,
  otherIds: string[],
  work: (tx: Call<Viewer>) => Promise<Result>,
) {
  return transact(call, async tx => {
    const locked = await lockMembers(tx, [call.viewer.id, ...otherIds]);
    const viewer = locked.find(({ id }) => id === call.viewer.id);
    if (!viewer) throw signedOut();
    requireActive(tx, viewer);

    return work({ ...tx, viewer: { ...call.viewer, ...viewer } });
  });
}
