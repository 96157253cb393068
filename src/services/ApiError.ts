import type { RefusalBody, RefusalCode } from '@liftkin/domain';
import { t } from '../i18n';

type Silence = 'unreachable' | 'timeout';

/** A call that failed, with a message fit to show. */
export class ApiError extends Error implements RefusalBody {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fields?: Record<string, string>;
  readonly retryAt?: string;
  readonly gymId?: string;

  constructor({ code, message, fields, retryAt, gymId }: RefusalBody) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.retryAt = retryAt;
    this.gymId = gymId;
  }
}

/** A failure that the app words itself, because no answer came from the server. */
export function unanswered(code: Silence | 'signed_out') {
  return new ApiError({ code, message: t(`shell.errors.${code}`) });
}

export function hasCode(error: unknown, ...codes: (RefusalCode | Silence)[]): error is ApiError {
  return error instanceof ApiError && codes.some(code => code === error.code);
}

/** The server gave no verdict, so the same call may yet succeed. */
export function isOutage(error: unknown): boolean {
  return hasCode(error, 'unreachable', 'timeout', 'unavailable');
}
