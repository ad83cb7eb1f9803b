import { readFile } from 'node:fs/promises';

import { OperatorError } from '../operator-error';

/** Reads a UTF-8 file named on the command line. TextDecoder drops a byte order mark. */
export async function readInputFile(filePath: string): Promise<string> {
  try {
    return new TextDecoder().decode(await readFile(filePath));
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
}
