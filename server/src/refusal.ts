import { fieldErrors, REFUSAL_STATUS, type RefusalBody, type RefusalCode } from '@liftkin/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { z } from 'zod';

/** A "no" that the caller is meant to read. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: RefusalCode, message: string, details?: Omit<RefusalBody, 'code' | 'message'>) {
    super(message);
    this.status = REFUSAL_STATUS[code];
    this.body = { code, message, ...details };
  }
}

export function invalidField(field: string, message: string, code: RefusalCode = 'invalid') {
  return new Refusal(code, message, { fields: { [field]: message } });
}

export function tooOften(reason: string, now: Date, retryAt: Date) {
  const wait = formatDistanceStrict(retryAt, now, { roundingMethod: 'ceil' });

  return new Refusal('too_often', `${reason} Try again in ${wait}.`, {
    retryAt: retryAt.toISOString(),
  });
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;

  const { '': overall, ...fields } = fieldErrors(error);
  throw new Refusal('invalid', overall ?? Object.values(fields).join(' '), { fields });
}
