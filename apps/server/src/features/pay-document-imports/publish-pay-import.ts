import { sql } from 'kysely';

import { publishChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { runDecision, type DecisionContext } from '../audit/staff-decisions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { lockUser } from '../auth/staff-access';
import { insertPayDocument } from '../pay-documents/publish-pay-document';
import { deleteImportItems } from './delete-pay-import';
import { lockProcessedPayImport } from './import-rows';
import { listImportItems, matchPublishedItems, type ReviewedItem } from './list-import-items';

async function lockImportItems(
  { transaction, staff }: DecisionContext,
  importId: string,
): Promise<ReviewedItem[]> {
  return listImportItems(
    transaction,
    staff,
    await lockProcessedPayImport(transaction, staff.id, importId),
  );
}

/** Skips an item that another request published, changed or made a duplicate since it was listed. */
async function publishItem(
  context: DecisionContext,
  importId: string,
  { id, userId, fileId, netPayCents }: ReviewedItem,
): Promise<void> {
  if (!userId || !fileId) return;
  const { transaction, staff } = context;
  const payImport = await lockProcessedPayImport(transaction, staff.id, importId);
  await lockUser(transaction, userId);
  const item = await transaction
    .deleteFrom('payImportItems')
    .where((builder) => builder.and({ id, userId, fileId, isDiscarded: false }))
    .where(sql<boolean>`(is_duplicate_accepted or not ${matchPublishedItems(payImport)})`)
    .returning('assignmentId')
    .executeTakeFirst();
  if (!item) return;

  const { kind, period } = payImport;
  const optionalFields = {
    assignmentId: item.assignmentId ?? undefined,
    netPayCents: netPayCents ?? undefined,
  };
  await transaction
    .updateTable('files')
    .set({ purpose: 'pay_document' })
    .where('id', '=', fileId)
    .execute();
  await insertPayDocument(context, { id, userId, kind, period, fileId, ...optionalFields });
  await transaction
    .updateTable('payImports')
    .set({ publishedCount: sql`published_count + 1` })
    .where('id', '=', importId)
    .execute();
}

/** Discarded items stay restorable for as long as another item waits for staff. */
async function completePublication(context: DecisionContext, importId: string): Promise<void> {
  const { transaction, staff } = context;
  const items = await lockImportItems(context, importId);
  if (items.every(({ status }) => status === 'discarded'))
    await deleteImportItems(transaction, importId);
  await transaction
    .updateTable('payImports')
    .set({ status: 'published', errorCode: null })
    .where('id', '=', importId)
    .execute();
  await publishChange(transaction, { topics: ['imports'], userId: staff.id });
}

/** Each item has its own transaction, so a new request continues an interrupted publication. */
export async function publishPayImport(
  services: Services,
  staff: AuthenticatedUser,
  importId: string,
): Promise<void> {
  const items = await runDecision(services, staff, (context) => lockImportItems(context, importId));
  const matchedItems = items
    .filter(({ status }) => status === 'matched')
    // Published first, an accepted duplicate would make its original a duplicate.
    .sort(
      (first, second) => Number(first.isDuplicateAccepted) - Number(second.isDuplicateAccepted),
    );
  for (const item of matchedItems)
    await runDecision(services, staff, (context) => publishItem(context, importId, item));
  await runDecision(services, staff, (context) => completePublication(context, importId));
}
