import {
  isAdult,
  isOldEnough,
  isPlausibleBirthDate,
  LIMITS,
  ONBOARDED,
  SLOTS,
  type Parsed,
} from '@liftkin/domain';
import { eq } from 'drizzle-orm';
import { intersection } from 'es-toolkit';
import { isOnboarded, signedOut, transactWith } from '../access/standing';
import type { Account, Call, Context } from '../context';
import { param, prepared } from '../db/queries';
import { credentials, members } from '../db/schema';
import { withPhotoUrl } from '../photoUrl';
import { invalidField, Refusal } from '../refusal';
import { refuseObscenity } from './decency';
import { discardPhoto } from './photos';
import { noteActivity } from './presence';
import { saveMember } from './save';
import { signatureOf } from './signature';

type Edits = Parsed<'updateMe'>;

const credentialsOf = prepared('credentialsOf', db =>
  db
    .select()
    .from(credentials)
    .where(eq(credentials.memberId, param('id'))),
);

async function describeOwn(context: Context, account: Account) {
  const [login] = await credentialsOf(context.db).execute({ id: account.id });
  if (!login) throw signedOut();

  const { visibility, shareCheckins, discoverableBy } = account;
  return {
    ...withPhotoUrl(context, account),
    email: login.email,
    hasPassword: login.passwordHash !== null,
    isMinor: account.birthDate !== null && !isAdult(account.birthDate, context.now),
    memberSince: account.createdAt.getUTCFullYear(),
    privacy: { visibility, shareCheckins, discoverableBy },
    hasArea: account.cell !== null,
  };
}

export async function getMe(call: Call<Account>) {
  await noteActivity(call);

  return describeOwn(call, call.viewer);
}

function birthDateChanges({ viewer, now }: Call<Account>, birthDate?: string): Partial<Account> {
  if (!birthDate || birthDate === viewer.birthDate) return {};

  if (isOnboarded(viewer)) throw invalidField('birthDate', 'Your date of birth can’t be changed.');
  if (!isPlausibleBirthDate(birthDate, now)) {
    throw invalidField('birthDate', 'That date doesn’t look right. Check the year.');
  }

  const needsMinorDefault = !isAdult(birthDate, now) && viewer.discoverableBy === 'everyone';
  return needsMinorDefault ? { birthDate, discoverableBy: 'same_gym' } : { birthDate };
}

/** The columns that follow from the others. */
function derivedFrom(account: Account, choosesPrivacy: boolean): Partial<Account> {
  const { birthDate, displayName, goal, level } = account;
  const preferredSlots = intersection(SLOTS, account.preferredSlots);
  const signature =
    goal && level && preferredSlots.length > 0
      ? signatureOf({ goal, level, preferredSlots })
      : null;

  const stepsDone = [birthDate, displayName && signature, choosesPrivacy || isOnboarded(account)];
  const firstUndone = stepsDone.findIndex(done => !done);

  return {
    preferredSlots,
    signature,
    bio: account.bio || null,
    helpsBeginners: account.helpsBeginners && level !== 'beginner',
    onboardingStep: firstUndone === -1 ? ONBOARDED : firstUndone,
  };
}

async function applyEdits(tx: Call<Account>, { birthDate, privacy, ...fields }: Edits) {
  const { viewer } = tx;
  const changes = { ...fields, ...birthDateChanges(tx, birthDate), ...privacy };
  const edited = { ...viewer, ...changes };

  if (changes.birthDate && !isOldEnough(changes.birthDate, tx.now)) {
    await discardPhoto(tx, viewer.photoId);
    await tx.db.delete(members).where(eq(members.id, viewer.id));
    return 'under_age';
  }

  if (fields.helpsBeginners && edited.level === 'beginner') {
    throw invalidField(
      'helpsBeginners',
      'Helping beginners is for intermediate and advanced members.',
    );
  }

  return saveMember(tx, viewer, { ...changes, ...derivedFrom(edited, privacy !== undefined) });
}

export async function updateMe(call: Call<Account>, edits: Edits) {
  refuseObscenity({ displayName: edits.displayName, bio: edits.bio });

  const saved = await transactWith(call, [], tx => applyEdits(tx, edits));
  if (saved === 'under_age') {
    throw new Refusal(
      'under_age',
      `Liftkin is for people aged ${LIMITS.age.minimum} and over, so we have deleted your account.`,
    );
  }

  return describeOwn(call, saved);
}
