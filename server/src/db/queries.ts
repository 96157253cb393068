import assert from 'node:assert';
import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from './connect';

/** A value that is supplied when the query runs. */
export const param = sql.placeholder;

/** A query that Drizzle builds once and that PostgreSQL parses once a connection. */
export function prepared<Query>(name: string, build: (db: Db) => { prepare(name: string): Query }) {
  const built = new WeakMap<Db, Query>();

  return (db: Db) => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query;
  };
}

/**
 * An expression for a select list. Drizzle drops the table names from a bare expression when a
 * query has no join, which would make a subquery inside it refer to the wrong table.
 */
export function computed<Value>(expression: SQL) {
  return sql<Value>`${expression}`;
}

/** A nullable column that the query's conditions guarantee to be set. */
export function present<Source extends Column>(column: Source) {
  return sql`${column}`.mapWith(column);
}

/** The row of a statement that always gives exactly one. */
export function only<Row>([row]: Row[]) {
  assert(row !== undefined, 'The query gave no row');
  return row;
}
