import { parseFieldErrorMessage } from '@relais/contracts';
import { ValidationError, type Schema } from 'yup';

import { HttpError, UnprocessableError } from './errors';

/** Returns `input` normalized and without undeclared fields, or throws 422. */
export function validateInput<Output>(schema: Schema<Output>, input: unknown): Output {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    // yup's string cast calls value.toString(), which a JSON object can shadow.
    if (error instanceof TypeError)
      throw new UnprocessableError('validation_failed', 'A field has an unsupported type');
    if (!ValidationError.isError(error)) throw error;
    const fieldErrors = error.inner.map(({ path = '', message }) => ({
      path,
      ...parseFieldErrorMessage(message),
    }));
    const summary = error.inner
      .map(({ path, message }) => `${path || 'body'} (${message})`)
      .join(', ');
    throw new HttpError(422, 'validation_failed', `Invalid fields: ${summary}`, { fieldErrors });
  }
}
