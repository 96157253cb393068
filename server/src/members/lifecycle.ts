import { eq } from 'drizzle-orm';
import type { Account, Call, Context } from '../context';
import { members } from '../db/schema';
import { refresh } from '../live/rooms';
import { discardPhoto } from './photos';
import { saveMember } from './save';

const ERASED = {
  status: 'deleted',
  role: 'member',
  onboardingStep: 0,
  birthDate: null,
  displayName: 'Deleted member',
  photoId: null,
  goal: null,
  level: null,
  preferredSlots: [],
  styles: [],
  helpsBeginners: false,
  bio: null,
  signature: null,
  cell: null,
  warnings: [],
  suspensionReason: null,
} satisfies Partial<Account>;

export async function eraseProfile(tx: Context, account: Account) {
  await saveMember(tx, account, ERASED);
  await discardPhoto(tx, account.photoId);
}

type OwnSettings = Partial<Pick<Account, 'role' | 'warnings' | 'mailNotifications'>>;

/** For what only the member themselves can see. */
export async function saveSettings(context: Context, id: string, settings: OwnSettings) {
  await context.db.update(members).set(settings).where(eq(members.id, id));
  refresh(context, [id], 'me');
}

export function acknowledgeWarnings(call: Call) {
  return saveSettings(call, call.viewer.id, { warnings: [] });
}
