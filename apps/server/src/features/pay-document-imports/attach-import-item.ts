import { PDFDocument } from '@cantoo/pdf-lib';

import type { Transaction } from '../../database/create-database';
import { ConflictError } from '../../http/errors';
import type { Services } from '../../services';
import { deleteFiles } from '../files/delete-files';
import { readStoredContent } from '../files/store-file';
import { canAttachItem } from './list-import-items';
import { mergePageContent } from './matching/match-file';
import { storeItemFile } from './store-item-file';
import type { PayImportItemRow, PayImportRow } from './tables';

async function concatenatePdfFiles(
  services: Services,
  files: { storageKey: string }[],
): Promise<Buffer> {
  const target = await PDFDocument.create({ updateMetadata: false });
  for (const { storageKey } of files) {
    const source = await PDFDocument.load(await readStoredContent(services, storageKey));
    for (const page of await target.copyPages(source, source.getPageIndices()))
      target.addPage(page);
  }
  return Buffer.from(await target.save());
}

/** Appends the item's pages to the previous item, and deletes the item. */
export async function attachToPreviousItem(
  services: Services,
  transaction: Transaction,
  payImport: PayImportRow,
  item: PayImportItemRow,
): Promise<void> {
  const previous = await transaction
    .selectFrom('payImportItems')
    .selectAll()
    .where('importId', '=', item.importId)
    .where('startPageIndex', '<', item.startPageIndex)
    .orderBy('startPageIndex', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!previous || !canAttachItem(item, previous)) {
    throw new ConflictError(
      'import_item_not_attachable',
      `Item ${item.id} does not continue an unpublished item of the same file and owner`,
    );
  }

  const files = await transaction
    .selectFrom('payImportItems')
    .innerJoin('files', 'files.id', 'fileId')
    .select(['files.id', 'storageKey'])
    .where('payImportItems.id', 'in', [previous.id, item.id])
    .orderBy('startPageIndex')
    .execute();
  const fileId = await storeItemFile(
    services,
    transaction,
    payImport,
    await concatenatePdfFiles(services, files),
  );
  await transaction
    .updateTable('payImportItems')
    .set({ ...mergePageContent(previous, item), fileId })
    .where('id', '=', previous.id)
    .execute();
  await transaction.deleteFrom('payImportItems').where('id', '=', item.id).execute();
  await deleteFiles(
    transaction,
    files.map(({ id }) => id),
  );
}
