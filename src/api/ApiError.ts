/** Messages in the user's words, keyed by the request field's path, such as `name` or `lines.0.debit`. */
export type FieldErrors = Record<string, string>;

export interface ApiErrorFields {
  status: number;
  code: string;
  message: string;
  fieldErrors?: FieldErrors;
  retryAfterSeconds?: number;
  details?: unknown;
  body?: unknown;
}

/** Every failed request rejects with this error. `message` is fit to show to the user. */
export class ApiError extends Error {
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;
  /** The server's error code, or `timeout`, `offline` or `unreachable` when the server gave no answer. */
  readonly code: string;
  readonly fieldErrors: FieldErrors;
  /** The `Retry-After` header of a 429 response. */
  readonly retryAfterSeconds?: number;
  /** Structured facts that belong to one `code`. */
  readonly details?: unknown;
  /** The complete response body, for routes whose errors have further fields. */
  readonly body?: unknown;

  constructor({ status, code, message, fieldErrors = {}, retryAfterSeconds, details, body }: ApiErrorFields) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
    this.details = details;
    this.body = body;
  }

  /** True when the server gave no answer, so a write may or may not have been applied. */
  get isConnectionFailure(): boolean {
    return this.code === 'timeout' || this.code === 'offline' || this.code === 'unreachable';
  }
}

export function isApiError(error: unknown): error is ApiError {
  return error instanceof ApiError;
}

/** Returns text that is fit to show to the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : 'Something went wrong. Try again.';
}

/** Renames the fields of a refusal, for a form whose fields differ from the request's. */
export function mapFieldErrors(error: unknown, mapPath: (path: string) => string): unknown {
  if (!isApiError(error)) {
    return error;
  }
  const fieldErrors = Object.entries(error.fieldErrors).map(([path, message]) => [mapPath(path), message]);
  return new ApiError({ ...error, message: error.message, fieldErrors: Object.fromEntries(fieldErrors) });
}
