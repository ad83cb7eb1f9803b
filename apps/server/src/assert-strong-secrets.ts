import { isAscii } from 'node:buffer';

import type { Config } from './config';
import { OperatorError } from './operator-error';

/** 256 bits in base64. */
const MIN_TOKEN_SECRET_LENGTH = 43;
const MIN_DISTINCT_VALUE_COUNT = 12;

function createWeakSecretError(variableName: string, reason: string): OperatorError {
  return new OperatorError(
    `${variableName} is weak: ${reason}. Generate it with "openssl rand -base64 32".`,
  );
}

/** Refuses secrets that were typed rather than generated, such as the development ones. */
export function assertStrongSecrets({ tokenSecret, encryptionKey }: Config): void {
  if (
    tokenSecret.length < MIN_TOKEN_SECRET_LENGTH ||
    new Set(tokenSecret).size < MIN_DISTINCT_VALUE_COUNT
  ) {
    throw createWeakSecretError(
      'TOKEN_SECRET',
      `expected at least ${MIN_TOKEN_SECRET_LENGTH} random characters`,
    );
  }
  if (isAscii(encryptionKey) || new Set(encryptionKey).size < MIN_DISTINCT_VALUE_COUNT) {
    throw createWeakSecretError('FILE_ENCRYPTION_KEY', 'expected 32 random bytes');
  }
  if (tokenSecret === encryptionKey.toString('base64'))
    throw createWeakSecretError('TOKEN_SECRET', 'it equals FILE_ENCRYPTION_KEY');
}
