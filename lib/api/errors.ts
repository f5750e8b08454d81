import type { components } from '@/lib/api/schema';
import { findErrorKey, t } from '@/lib/i18n';
import { formatDuration } from '@/lib/time';

type ErrorResponse = components['schemas']['ErrorResponse'];

const DEFAULT_RETRY_SECONDS = 60;

// For replies without our error body, such as a proxy's.
const CODES_BY_STATUS: Record<number, string> = { 401: 'unauthorized', 429: 'rate_limited' };

/** A failed request. Without a reply, `status` is 0 and `code` is "network" or "timeout". */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number;

  constructor(
    readonly status: number,
    body: Partial<ErrorResponse> = {},
  ) {
    super(body.message ?? `Request failed with status ${status}`);
    this.code =
      body.code ?? CODES_BY_STATUS[status] ?? (status >= 500 ? 'service_unavailable' : 'unknown');
    this.fields = body.fields ?? {};
    this.retryAfterSeconds = body.retryAfterSeconds ?? DEFAULT_RETRY_SECONDS;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns what to tell the user about `error`, in their language. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.unknown');
  const seconds = error.retryAfterSeconds;
  // `formatDuration` rounds down, and a retry that comes early fails again.
  const unit = seconds > 3600 ? 3600 : seconds > 60 ? 60 : 1;
  const duration = formatDuration(Math.ceil(seconds / unit) * unit);
  return t(findErrorKey(error.code) ?? 'errors.unknown', { duration });
}
