import { bigint, bigserial, integer, pgTable, timestamp, varchar } from 'drizzle-orm/pg-core';
import { bytes } from './columns';

/** In the shape that `@socket.io/postgres-adapter` expects. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'bigint' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});

/** In the shape, and the column order, that `rate-limiter-flexible` expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
