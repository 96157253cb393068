import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** As precise as a JavaScript date, so that a cursor can name a row's time exactly. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const CASCADE = { onDelete: 'cascade' } as const;
