import path from 'node:path';

/** `src/` and the built `dist/` both sit beside this folder. */
export const MIGRATIONS_FOLDER = path.join(__dirname, '../drizzle');
