import { STATUS_CODES } from 'node:http';

import type { Problem } from '@relais/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from './errors';

function convertToHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new HttpError(status, 'request_too_large', error.message);
  if (status < 500) return new HttpError(status, 'malformed_request', error.message);
  return new HttpError(500, 'internal_error', 'The request failed; the server log has the cause');
}

export function sendProblem(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, message, extensions } = convertToHttpError(error);
  // Only the stack is logged: a PostgreSQL error's `detail` property contains row values.
  if (status >= 500) request.log.error({ stack: error.stack }, 'Request failed');
  const problem: Problem = {
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    ...extensions,
  };
  if (status === 429) reply.header('retry-after', extensions.values?.retryAfterSeconds);
  return reply.status(status).type('application/problem+json').send(JSON.stringify(problem));
}
