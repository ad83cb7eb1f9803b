import type { ImportFailure } from '../tables';

/** The file as a whole cannot be imported. */
export class TableError extends Error {
  readonly failure: ImportFailure;

  constructor(errorCode: NonNullable<ImportFailure['errorCode']>, errorLocation?: string) {
    super(`The table is refused with errorCode ${errorCode}`);
    this.failure = { errorCode, errorLocation };
  }
}
