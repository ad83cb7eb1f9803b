import type {
  AssignPayImportItemRequest,
  PayImportItemAction,
  PayImportItemParams,
} from '@relais/contracts';

import type { Transaction } from '../../database/create-database';
import { NotFoundError, UnprocessableError } from '../../http/errors';
import type { Services } from '../../services';
import type { DecisionContext } from '../audit/staff-decisions';
import { getManagedTempWorker } from '../pay-documents/publish-pay-document';
import { attachToPreviousItem } from './attach-import-item';
import { findItemAssignmentId, lockProcessedPayImport } from './import-rows';
import type { PayImportItemRow, PayImportRow } from './tables';

/** Also returns a published import to `ready`, since the change needs a new publication. */
async function lockItemForChange(
  { transaction, staff }: DecisionContext,
  { id, itemId }: PayImportItemParams,
): Promise<{ payImport: PayImportRow; item: PayImportItemRow }> {
  const payImport = await lockProcessedPayImport(transaction, staff.id, id);
  const item = await transaction
    .selectFrom('payImportItems')
    .selectAll()
    .where('id', '=', itemId)
    .where('importId', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('PayImportItem', itemId));
  await transaction
    .updateTable('payImports')
    .set({ status: 'ready' })
    .where('id', '=', id)
    .execute();
  return { payImport, item };
}

async function updateItem(
  transaction: Transaction,
  itemId: string,
  columns: Partial<PayImportItemRow>,
): Promise<void> {
  await transaction.updateTable('payImportItems').set(columns).where('id', '=', itemId).execute();
}

async function discardDuplicates(
  transaction: Transaction,
  { id, importId, userId, assignmentId }: PayImportItemRow,
): Promise<void> {
  await transaction
    .updateTable('payImportItems')
    .set((builder) => ({ isDiscarded: builder('id', '!=', id).$castTo<boolean>() }))
    .where('importId', '=', importId)
    .where('userId', '=', userId)
    .where('assignmentId', 'is not distinct from', assignmentId)
    .execute();
}

export async function assignImportItem(
  context: DecisionContext,
  params: PayImportItemParams,
  request: AssignPayImportItemRequest,
): Promise<void> {
  const { transaction, staff } = context;
  const { payImport, item } = await lockItemForChange(context, params);
  if (!item.fileId)
    throw new UnprocessableError('unreadable_file', `Item ${item.id} has no extracted pages`);
  const worker = await getManagedTempWorker(transaction, staff, request.userId);
  await updateItem(transaction, item.id, {
    userId: worker.id,
    assignmentId: await findItemAssignmentId(transaction, payImport, request),
    matchSource: 'staff',
    errorCode: null,
    isDuplicateAccepted: false,
    isDiscarded: false,
  });
}

export async function resolveImportItem(
  services: Services,
  context: DecisionContext,
  params: PayImportItemParams,
  action: PayImportItemAction,
): Promise<void> {
  const { transaction } = context;
  const { payImport, item } = await lockItemForChange(context, params);
  switch (action) {
    case 'discard':
      return updateItem(transaction, item.id, { isDiscarded: true });
    case 'restore':
      return updateItem(transaction, item.id, { isDiscarded: false, isDuplicateAccepted: false });
    case 'accept_duplicate':
      return updateItem(transaction, item.id, { isDuplicateAccepted: true });
    case 'replace_duplicates':
      return discardDuplicates(transaction, item);
    case 'attach_to_previous':
      return attachToPreviousItem(services, transaction, payImport, item);
  }
}
