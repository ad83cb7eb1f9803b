import type { SelectQueryBuilder } from 'kysely';

import type { Database, Transaction } from '../../database/create-database';
import type { Tables } from '../../database/tables';
import { ConflictError, NotFoundError } from '../../http/errors';
import { findAssignmentId } from '../pay-documents/publish-pay-document';
import type { PayImportRow } from './tables';

export function selectPayImport(
  database: Database,
  importId: string,
): SelectQueryBuilder<Tables, 'payImports', PayImportRow> {
  return database.selectFrom('payImports').selectAll().where('id', '=', importId);
}

/** Every change of an import or of its items holds this lock. */
export function lockOwnPayImport(
  transaction: Transaction,
  staffId: string,
  importId: string,
): Promise<PayImportRow> {
  return selectPayImport(transaction, importId)
    .where('staffId', '=', staffId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('PayImport', importId));
}

export function assertImportProcessed({ id, status }: Pick<PayImportRow, 'id' | 'status'>): void {
  if (status === 'processing' || status === 'failed') {
    throw new ConflictError(
      'import_not_ready',
      `Import ${id} has status ${status}; expected ready or published`,
    );
  }
}

export async function lockProcessedPayImport(
  transaction: Transaction,
  staffId: string,
  importId: string,
): Promise<PayImportRow> {
  const payImport = await lockOwnPayImport(transaction, staffId, importId);
  assertImportProcessed(payImport);
  return payImport;
}

/** Null for a pay slip, and for a certificate whose assignment staff must choose. */
export async function findItemAssignmentId(
  transaction: Transaction,
  { kind, period }: PayImportRow,
  { userId, assignmentId }: { userId: string | null; assignmentId?: string },
): Promise<string | null> {
  if (kind !== 'certificate' || !userId) return null;
  return (await findAssignmentId(transaction, { userId, assignmentId, period })) ?? null;
}
