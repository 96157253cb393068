import type { Page } from '@liftkin/domain';
import { desc, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { invalidField } from '../refusal';
import { param } from './queries';

const PAGE_SIZE = 20;

/** Queries fetch one row more than a page, to learn whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export function readCursor<Place>(shape: z.ZodType<Place>, cursor: string | undefined) {
  if (!cursor) return undefined;

  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'That page is no longer there. Start from the top.');
  }
}

export function toPage<Item>(
  rows: Item[],
  placeAfter: (last: Item) => unknown,
  size = PAGE_SIZE,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  const nextCursor = last
    ? Buffer.from(JSON.stringify(placeAfter(last))).toString('base64url')
    : null;

  return { items: rows.slice(0, size), nextCursor };
}

/** Pages by position, for an order that has no stable key. The query takes `offset`. */
export function byOffset(cursor: string | undefined) {
  const offset = readCursor(OFFSET, cursor) ?? 0;

  return { offset, toPage: <Item>(rows: Item[]) => toPage(rows, () => offset + PAGE_SIZE) };
}

/** Pages back through time. The query takes the values of `before(cursor)`. */
export function latestFirst(time: SQLWrapper, id: SQLWrapper) {
  return {
    isPastCursor: sql`(${time}, ${id}) < (${param('beforeTime')}, ${param('beforeId')})`,
    order: [desc(time), desc(id)],
  };
}

export function before(cursor: string | undefined) {
  const [beforeTime, beforeId] = readCursor(TIME_AND_ID, cursor) ?? ['infinity', null];

  return { beforeTime, beforeId };
}

const OFFSET = z.int().min(0).max(10_000);
const TIME_AND_ID = z.tuple([z.iso.datetime().transform(time => new Date(time)), z.guid()]);
