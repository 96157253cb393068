import { readFileSync } from 'node:fs';
import path from 'node:path';
import { GOALS, LEVELS, SLOTS, TRAINING_STYLES } from '@liftkin/domain';
import { parse } from 'papaparse';
import { z } from 'zod';
import { GYMS, type GymKey } from '../town';

const TRAITS = ['helps', 'moderator', 'private', 'gym_only', 'pack_only', 'hidden'] as const;

const gymKey = z.custom<GymKey>(key => String(key) in GYMS);

const words = <List extends z.ZodType>(list: List) =>
  z.preprocess((text: string) => text.split(' ').filter(Boolean), list);

const resident = z.object({
  name: z.string(),
  age: z.coerce.number(),
  goal: z.enum(GOALS),
  level: z.enum(LEVELS),
  slots: words(z.array(z.enum(SLOTS))),
  styles: words(z.array(z.enum(TRAINING_STYLES))),
  gyms: words(z.tuple([gymKey], gymKey)),
  traits: words(z.array(z.enum(TRAITS))),
  portrait: words(z.array(z.string())),
  bio: z.string(),
});

export type Resident = z.output<typeof resident>;

const table = readFileSync(path.join(__dirname, 'residents.csv'), 'utf8');

export const RESIDENTS = z
  .array(resident)
  .parse(parse(table, { header: true, skipEmptyLines: true }).data);

/** No two residents share a first name, so it is all that an address needs. */
export const emailOf = (name: string) => `${name.replace(/ .*/, '').toLowerCase()}@example.com`;
