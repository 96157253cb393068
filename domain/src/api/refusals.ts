import { z } from 'zod';

/** Every way in which the server says no, with its HTTP status. */
export const REFUSAL_STATUS = {
  signed_out: 401,
  wrong_credentials: 401,
  suspended: 403,
  onboarding_unfinished: 403,
  not_allowed: 403,
  read_only: 403,
  not_found: 404,
  conflict: 409,
  pack_full: 409,
  duplicate_gym: 409,
  favorites_full: 409,
  too_large: 413,
  invalid: 422,
  wrong_code: 422,
  expired_code: 422,
  under_age: 422,
  too_far: 422,
  vague_position: 422,
  too_often: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusal = z.object({
  code: z.string(),
  /** A sentence fit to show. */
  message: z.string(),
  /** A sentence for each input field at fault. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With `too_often`: when the limit lifts. */
  retryAt: z.string().optional(),
  /** With `duplicate_gym`: the gym that is already listed. */
  gymId: z.string().optional(),
});

export type RefusalBody = z.output<typeof refusal>;

/** The first complaint about each field, by its dotted path. */
export function fieldErrors({ issues }: z.ZodError): Record<string, string> {
  const fields = new Map<string, string>();
  for (const { path, message } of issues) {
    const field = path.filter(step => typeof step === 'string').join('.');
    if (!fields.has(field)) fields.set(field, message);
  }
  return Object.fromEntries(fields);
}
