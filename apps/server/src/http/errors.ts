import type { ErrorCode, ErrorValues, FieldError } from '@relais/contracts';

/** An expected failure. `message` becomes the problem's `detail`; the app translates `code`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly extensions: { values?: ErrorValues; fieldErrors?: FieldError[] } = {},
  ) {
    super(message);
  }
}

export class UnauthenticatedError extends HttpError {
  constructor(message: string) {
    super(401, 'unauthenticated', message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(code: ErrorCode, message: string) {
    super(403, code, message);
  }
}

/** The record does not exist, or the caller may not reach it. */
export class NotFoundError extends HttpError {
  constructor(resourceType: string, id: string) {
    super(404, 'not_found', `${resourceType} ${id} was not found`);
  }
}

/** The record's current state forbids the request. */
export class ConflictError extends HttpError {
  constructor(code: ErrorCode, message: string, values?: ErrorValues) {
    super(409, code, message, { values });
  }
}

/** The request breaks a product rule. */
export class UnprocessableError extends HttpError {
  constructor(code: ErrorCode, message: string, values?: ErrorValues) {
    super(422, code, message, { values });
  }
}

/** One field is invalid; a form shows the message beside `fieldError.path`. */
export class InvalidFieldError extends HttpError {
  constructor(fieldError: FieldError, message: string) {
    super(422, 'validation_failed', message, { fieldErrors: [fieldError] });
  }
}
