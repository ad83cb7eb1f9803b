import { decimalSchema } from '@relais/contracts';
import { string, ValidationError, type NumberSchema, type Schema } from 'yup';

import { OperatorError } from './operator-error';

export type Environment = Record<string, string | undefined>;

export const requiredVariable = string().required('is not set');

export function createIntegerVariable(minimum: number, maximum: number): NumberSchema {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return decimalSchema
    .typeError(message)
    .integer(message)
    .min(minimum, message)
    .max(maximum, message);
}

/** Validates variables; an empty one counts as unset. The error names variables, never values. */
export function parseEnvironment<Variables>(
  schema: Schema<Variables>,
  environment: Environment,
): Variables {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  try {
    return schema.validateSync(nonEmptyVariables, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const lines = error.inner.map(({ path, message }) => `  ${path} ${message}`);
    throw new OperatorError(['Invalid environment variables:', ...lines].join('\n'));
  }
}
