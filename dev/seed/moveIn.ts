import { randomUUID } from 'node:crypto';
import { LIMITS, type Privacy } from '@liftkin/domain';
import { format, sub, subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { createAccount, replacePassword } from '../../server/src/auth/credentials';
import type { Context } from '../../server/src/context';
import { members } from '../../server/src/db/schema';
import { handlers } from '../../server/src/handlers';
import { GYMS, offset } from '../town';
import { actAs, findGym } from './actors';
import { drawPortrait } from './portrait';
import { emailOf, RESIDENTS, type Resident } from './residents';

export const birthDateOf = ({ age }: Resident, now: Date) =>
  format(sub(now, { years: age, months: 5 }), 'yyyy-MM-dd');

/** Up to three kilometres from their usual gym, each in a direction of their own. */
export function homeOf(resident: Resident) {
  const number = RESIDENTS.indexOf(resident);
  const metres = (number % 4) * 1000;

  return offset(GYMS[resident.gyms[0]], metres * Math.cos(number), metres * Math.sin(number));
}

function joiningDate(resident: Resident, now: Date) {
  if (resident.name === 'Tomas Adeyemi') return new Date('2024-03-09');
  if (resident.name === 'Sam Rivera') return subDays(now, 21);

  const isNew = resident.level === 'beginner' || resident.age < LIMITS.age.adult;
  return subDays(now, isNew ? 30 : 60 + 7 * RESIDENTS.indexOf(resident));
}

function privacyOf({ traits, age }: Resident): Partial<Privacy> {
  if (traits.includes('hidden')) return { visibility: 'hidden' };

  return {
    visibility: traits.includes('pack_only') ? 'pack' : 'everyone',
    shareCheckins: !traits.includes('private'),
    discoverableBy: traits.includes('gym_only') || age < LIMITS.age.adult ? 'same_gym' : 'everyone',
  };
}

/** Signs a resident up, takes them through onboarding and saves their gyms. */
export async function moveIn(context: Context, resident: Resident, passwordHash: string) {
  const { name, goal, level, styles, bio, traits, portrait } = resident;
  const { db, now } = context;

  const account = await createAccount(
    { ...context, now: joiningDate(resident, now) },
    emailOf(name),
  );
  await replacePassword(context, account.id, passwordHash);
  await handlers.updateMe(
    { ...context, viewer: account, signInId: randomUUID() },
    {
      birthDate: birthDateOf(resident, now),
      displayName: name,
      goal,
      level,
      preferredSlots: resident.slots,
      styles,
      helpsBeginners: traits.includes('helps'),
      bio,
      privacy: privacyOf(resident),
      // The mailbox stays clear for the developer's own mail.
      mailNotifications: false,
    },
  );

  const call = await actAs(context, name);
  await handlers.setArea(call, homeOf(resident));

  for (const key of resident.gyms) {
    await handlers.addFavorite(call, { gymId: (await findGym(context, key)).id });
  }

  if (portrait.length > 0) {
    await handlers.setPhoto(call, {
      photo: await drawPortrait(portrait, RESIDENTS.indexOf(resident)),
    });
  }

  if (traits.includes('moderator')) {
    await db.update(members).set({ role: 'moderator' }).where(eq(members.id, account.id));
  }
}
