import { ApiError } from '@relais/contracts';

/** The server's 401, for a refusal that has no HTTP response. */
export function createUnauthenticatedError(detail: string): ApiError {
  return new ApiError({ status: 401, code: 'unauthenticated', title: 'Unauthorized', detail });
}
