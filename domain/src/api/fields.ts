import { z } from 'zod';

export const id = z.guid('That is not a valid id.').toLowerCase();

export const byId = z.object({ id });
export const byMemberId = z.object({ memberId: id });

/** An instant in an answer: the server hands in a `Date`, and the wire carries ISO 8601. */
export const instant = z.preprocess(
  (value: Date | string) => value && new Date(value).toJSON(),
  z.string().meta({ format: 'date-time' }),
);

export const latitude = z.number('Give a latitude from -90 to 90.').min(-90).max(90);
export const longitude = z.number('Give a longitude from -180 to 180.').min(-180).max(180);
export const position = z.object({ lat: latitude, lng: longitude });

export const characterCount = (value: string) => [...value].length;

const NUL_OR_LONE_SURROGATE = /[\0\uD800-\uDFFF]/u;

interface Length {
  min?: number;
  max: number;
}

export function withLength(schema: z.ZodString, { min = 0, max }: Length) {
  const tooShort = min === 1 ? 'Write something first.' : `Use at least ${min} characters.`;

  return schema
    .refine(value => !NUL_OR_LONE_SURROGATE.test(value), 'That has a character we can’t store.')
    .refine(value => characterCount(value) >= min, tooShort)
    .refine(value => characterCount(value) <= max, `Use at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

const typed = z.string('This needs to be text.').trim();

/** Free text that keeps its line breaks. */
export const paragraph = (length: Length) => withLength(typed, length);

/** A name or title: one line, with single spaces and composed accents. */
export const line = (length: Length) =>
  withLength(
    typed.overwrite(value => value.normalize('NFC').replace(/\s+/g, ' ')),
    length,
  );

/** A line that others must be able to see and say. */
export const name = (length: Length) =>
  line(length).regex(/[\p{L}\p{N}]/u, 'Include a letter or a number.');

export function setOf<Item extends z.ZodType>(item: Item) {
  return z.array(item, 'Choose from the list.').overwrite(items => [...new Set(items)]);
}

export const queryNumber = (schema: z.ZodNumber) =>
  z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );

export const queryFlag = z.union([z.boolean(), z.stringbool()], 'Use true or false.');

/** Takes `a=1&a=2` and `a=1,2` alike. */
export const queryList = <Item extends z.ZodType>(item: Item) =>
  z.preprocess(
    (value: readonly z.input<Item>[] | string) =>
      typeof value === 'string' ? value.split(/[\s,]+/).filter(Boolean) : value,
    setOf(item),
  );
