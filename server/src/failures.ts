import type { Logger } from 'pino';
import { Refusal } from './refusal';

/** Network errors, and PostgreSQL's connection, rollback, resource and shutdown classes. */
const PASSING_CODE = /^(E[A-Z_]+|08...|40...|53...|55000|57...)$/;

/** node-postgres gives its own connection errors no code. */
const PASSING_MESSAGE =
  /^(Connection terminated|timeout exceeded|Client .* not queryable|Query read timeout|Cannot use a pool)/;

export function errorCode(error: unknown): string | undefined {
  const { code, cause } = Object(error) as { code?: unknown; cause?: unknown };

  if (typeof code === 'string') return code;
  return cause ? errorCode(cause) : undefined;
}

function willPass(error: unknown): boolean {
  const { message = '', cause } = Object(error) as Partial<Error>;

  return (
    PASSING_CODE.test(errorCode(error) ?? '') ||
    PASSING_MESSAGE.test(message) ||
    (!!cause && willPass(cause))
  );
}

/** Turns whatever was thrown into something that can be said to the caller, logging surprises. */
export function asRefusal(err: unknown, log: Logger) {
  if (err instanceof Refusal) return err;

  if (willPass(err)) {
    log.warn({ err }, 'A service is out of reach');
    return new Refusal('unavailable', 'Liftkin is unavailable for a moment. Please try again.');
  }

  log.error({ err }, 'Unexpected failure');
  return new Refusal('internal', 'Something went wrong on our side. Please try again.');
}
