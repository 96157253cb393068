export const GOALS = ['strength', 'muscle', 'fat_loss', 'endurance', 'general'] as const;
export type Goal = (typeof GOALS)[number];

/** From the least experienced to the most. */
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const SLOTS = [
  'early_morning',
  'morning',
  'midday',
  'afternoon',
  'evening',
  'late',
] as const;
export type Slot = (typeof SLOTS)[number];

/** Local hours. `late` runs past midnight. */
export const SLOT_HOURS: Record<Slot, { from: number; to: number }> = {
  early_morning: { from: 4, to: 7 },
  morning: { from: 7, to: 11 },
  midday: { from: 11, to: 14 },
  afternoon: { from: 14, to: 17 },
  evening: { from: 17, to: 21 },
  late: { from: 21, to: 4 },
};

export const TRAINING_STYLES = [
  'powerlifting',
  'bodybuilding',
  'olympic_lifting',
  'calisthenics',
  'conditioning',
  'running',
  'machines',
  'classes',
] as const;
export type TrainingStyle = (typeof TRAINING_STYLES)[number];

export const CHECK_IN_STATUSES = ['new_here', 'open_to_partner', 'need_spot', 'solo'] as const;
export type CheckInStatus = (typeof CHECK_IN_STATUSES)[number];

/** The three things that two members are matched on. */
export interface Training {
  goal: Goal;
  level: Level;
  preferredSlots: readonly Slot[];
}
