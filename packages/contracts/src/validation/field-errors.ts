import { setLocale } from 'yup';

/** One invalid field of a form or request. The app translates `code`, with `limit` as a value. */
export interface FieldError {
  path: string;
  code: string;
  limit?: number;
}

/** Splits a yup message of the form `code` or `code:limit`. */
export function parseFieldErrorMessage(message: string): Omit<FieldError, 'path'> {
  const [code = 'invalid', limit] = message.split(':');
  return limit === undefined ? { code } : { code, limit: Number(limit) };
}

export function formatFieldErrorMessage({ code, limit }: Omit<FieldError, 'path'>): string {
  return limit === undefined ? code : `${code}:${limit}`;
}

// yup reads these messages when a schema is built, so this module is the package's first import.
setLocale({
  mixed: {
    default: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'required',
    oneOf: 'invalid',
    notType: 'invalid',
  },
  string: {
    min: 'too_short:${min}',
    max: 'too_long:${max}',
    length: 'invalid',
    matches: 'invalid',
    email: 'invalid_email',
  },
  number: { min: 'too_small:${min}', max: 'too_large:${max}', integer: 'not_integer' },
  array: { min: 'too_few:${min}', max: 'too_many:${max}' },
});
