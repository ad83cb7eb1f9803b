import { readFileSync } from 'node:fs';

import { OperatorError } from '../operator-error';

/** The error omits the parser's message, which can quote the secret. */
export function readCredentialsFile<Credentials>(
  variableName: string,
  filePath: string,
  parseText: (text: string) => Credentials,
): Credentials {
  try {
    return parseText(readFileSync(filePath, 'utf8'));
  } catch (error) {
    const { code, name } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `${variableName} names an unreadable or invalid file: ${filePath} (${code ?? name})`,
    );
  }
}
