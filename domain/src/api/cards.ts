import { z } from 'zod';
import { GOALS, LEVELS, SLOTS, TRAINING_STYLES } from '../training';
import { id, instant } from './fields';

export const goal = z.enum(GOALS, 'Choose a goal.');
export const level = z.enum(LEVELS, 'Choose your experience.');
export const slot = z.enum(SLOTS, 'Choose a time of day.');
export const trainingStyle = z.enum(TRAINING_STYLES, 'Choose a training style.');

export const person = z.object({ id, displayName: z.string(), photoUrl: z.string().nullable() });
export type Person = z.output<typeof person>;

const relation = z.discriminatedUnion('state', [
  z.object({ state: z.literal('none') }),
  z.object({ state: z.literal('outgoing'), requestId: id }),
  z.object({ state: z.literal('incoming'), requestId: id }),
  z.object({
    state: z.literal('packmate'),
    conversationId: id,
    since: instant,
    /** Both asked, rather than one accepting. */
    mutual: z.boolean(),
  }),
]);
export type Relation = z.output<typeof relation>;

const match = z.object({
  score: z.number(),
  goal: z.number(),
  level: z.number(),
  time: z.number(),
  sharedSlots: z.array(slot),
  sharedStyles: z.array(trainingStyle),
});
export type Match = z.output<typeof match>;

/** Another member, as the viewer sees them. */
export const card = person.extend({
  goal,
  level,
  preferredSlots: z.array(slot),
  styles: z.array(trainingStyle),
  helpsBeginners: z.boolean(),
  bio: z.string().nullable(),
  memberSince: z.number(),
  match,
  relation,
});
export type Card = z.output<typeof card>;
