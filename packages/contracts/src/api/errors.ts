import type { ErrorCode } from '../features';
import type { FieldError } from '../validation/field-errors';

export type CommonErrorCode =
  | 'feature_disabled'
  | 'forbidden'
  | 'id_conflict'
  | 'internal_error'
  | 'malformed_request'
  | 'not_found'
  | 'rate_limited'
  | 'request_too_large'
  | 'unauthenticated'
  | 'validation_failed';

/** Values that the translation of an error code may print, or that a screen may act on. */
export type ErrorValues = Record<string, string | number | string[]>;

/** RFC 9457 problem details. */
export interface Problem {
  title: string;
  status: number;
  code: ErrorCode;
  detail: string;
  fieldErrors?: FieldError[];
  values?: ErrorValues;
}

/** The API answered with a problem. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldErrors: FieldError[];
  readonly values: ErrorValues;

  constructor(problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
    this.name = 'ApiError';
    this.status = problem.status;
    this.code = problem.code;
    this.fieldErrors = problem.fieldErrors ?? [];
    this.values = problem.values ?? {};
  }
}

/** No answer came from the API: no connection, a timeout, a proxy error or a captive portal. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True when the same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  if (error instanceof ApiError)
    return error.status === 408 || error.status === 429 || error.status >= 500;
  return error instanceof NetworkError;
}
