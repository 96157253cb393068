export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Lengths of text count Unicode code points. */
export const LIMITS = {
  age: { minimum: 16, adult: 18, maximum: 120 },
  password: { min: 8, max: 128 },
  signInCode: { digits: 6, minutes: 10, tries: 5 },
  displayName: { min: 2, max: 30 },
  bio: { max: 200 },
  styles: { max: 3 },
  photo: { megabytes: 10, megapixels: 50 },
  discover: { radiusM: 10_000, minScore: 30, skipDays: 30, idleDays: 30 },
  pack: { size: 50, requestsPerDay: 20, waitDays: 30 },
  packCode: { length: 8, hours: 48 },
  gymName: { min: 2, max: 80 },
  gymAddress: { max: 160 },
  gyms: { radiusM: 10_000, duplicateM: 150, favorites: 20, addedPerDay: 5 },
  checkIn: { radiusM: 300, minutes: 120, trustedAccuracyM: 100 },
  message: { min: 1, max: 1000 },
  unreadCount: { max: 100 },
  session: { daysAhead: 60, invitees: 10, reminderMinutes: 60 },
  sessionMinutes: { min: 15, max: 240 },
  sessionFocus: { max: 40 },
  keptDays: { activity: 30, reports: 365 },
  reportNote: { max: 500 },
  decisionReason: { min: 1, max: 500 },
} as const;
