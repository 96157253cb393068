import { z } from 'zod';
import { LIMITS } from '../limits';
import { goal, level, slot, trainingStyle } from './cards';
import { id, name, paragraph, position, queryFlag, setOf } from './fields';
import { noContent, noInput, type RouteTable } from './route';

export const ROLES = ['member', 'moderator'] as const;
export const MEMBER_STATUSES = ['active', 'suspended', 'deleted'] as const;
export const VISIBILITIES = ['everyone', 'pack', 'hidden'] as const;
export const DISCOVERABILITIES = ['everyone', 'same_gym', 'nobody'] as const;

/** `onboardingStep` counts the steps done: birth date, profile, privacy. */
export const ONBOARDED = 3;

const privacy = z.object({
  visibility: z.enum(VISIBILITIES, 'Choose who can see your profile.'),
  shareCheckins: z.boolean('Choose whether to share your check-ins.'),
  discoverableBy: z.enum(DISCOVERABILITIES, 'Choose who can find you.'),
});
export type Privacy = z.output<typeof privacy>;

export const profileFields = z.object({
  displayName: name(LIMITS.displayName),
  goal,
  level,
  preferredSlots: setOf(slot).min(1, 'Choose at least one time.'),
  styles: setOf(trainingStyle).max(LIMITS.styles.max, `Choose up to ${LIMITS.styles.max} styles.`),
  helpsBeginners: z.boolean('Choose yes or no.'),
  bio: paragraph(LIMITS.bio).nullable(),
});

const preferences = z.object({
  mailNotifications: z.boolean('Choose yes or no.'),
  firstStepsDismissed: z.boolean('Choose yes or no.'),
});

export const birthDate = z.iso.date('Choose your date of birth.');

const me = preferences.extend({
  id,
  email: z.string(),
  hasPassword: z.boolean(),
  role: z.enum(ROLES),
  status: z.enum(MEMBER_STATUSES),
  onboardingStep: z.number(),
  birthDate: z.string().nullable(),
  /** Aged 16 or 17. */
  isMinor: z.boolean(),
  displayName: z.string().nullable(),
  photoUrl: z.string().nullable(),
  goal: goal.nullable(),
  level: level.nullable(),
  preferredSlots: z.array(slot),
  styles: z.array(trainingStyle),
  helpsBeginners: z.boolean(),
  bio: z.string().nullable(),
  memberSince: z.number(),
  privacy,
  /** Whether the server holds a grid cell to search around. */
  hasArea: z.boolean(),
  /** The reasons for moderators' warnings that are still to be acknowledged. */
  warnings: z.array(z.string()),
});
export type Me = z.output<typeof me>;

export const profileRoutes = {
  getMe: {
    method: 'GET',
    path: '/me',
    access: 'signedIn',
    summary: 'The caller’s own profile and settings',
    input: noInput,
    output: me,
  },
  updateMe: {
    method: 'PUT',
    path: '/me',
    access: 'signedIn',
    summary: 'Change any fields and advance onboarding. An under-16 birth date deletes the account',
    input: profileFields
      .extend({ ...preferences.shape, birthDate, privacy: privacy.partial() })
      .partial(),
    output: me,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    access: 'signedIn',
    summary: 'Delete the account',
    input: z.object({ eraseMessages: queryFlag.optional() }),
    output: noContent,
  },
  setPhoto: {
    method: 'PUT',
    path: '/me/photo',
    access: 'signedIn',
    summary: 'Upload a JPEG, PNG or WebP profile photo',
    upload: 'photo',
    input: z.object({ photo: z.unknown() }),
    output: z.object({ photoUrl: z.string() }),
  },
  removePhoto: {
    method: 'DELETE',
    path: '/me/photo',
    access: 'signedIn',
    summary: 'Remove the profile photo',
    input: noInput,
    output: noContent,
  },
  setArea: {
    method: 'PUT',
    path: '/me/area',
    access: 'member',
    summary: 'Say where to search from. Only the 1 km cell is kept',
    input: position,
    output: noContent,
  },
  acknowledgeWarnings: {
    method: 'DELETE',
    path: '/me/warnings',
    access: 'member',
    summary: 'Acknowledge moderators’ warnings',
    input: noInput,
    output: noContent,
  },
  exportMyData: {
    method: 'GET',
    path: '/me/export',
    access: 'signedIn',
    summary: 'Everything that is stored about the caller',
    input: noInput,
    output: z.record(z.string(), z.unknown()),
  },
} satisfies RouteTable;
