import type { PDFDocument } from '@cantoo/pdf-lib';

import type { Services } from '../../services';
import { deleteFiles } from '../files/delete-files';
import { readStoredContent } from '../files/store-file';
import { findItemAssignmentId, selectPayImport } from './import-rows';
import { matchFile, type PageGroup, type SourceFile } from './matching/match-file';
import type { FileNameContext } from './matching/parse-file-name';
import { extractPages, loadSplittablePdf } from './pdf/extract-pages';
import { storeItemFile } from './store-item-file';

const PROGRESS_INTERVAL_PAGE_COUNT = 20;
const UNREADABLE_ITEM_COLUMNS = {
  userId: null,
  matchSource: null,
  errorCode: 'unreadable_file',
} as const;

export interface CountedSource {
  fileId: string;
  fileName: string;
  storageKey: string;
  startPageIndex: number;
  pageCount: number;
}

function createGroupExtractor(file: SourceFile): (group: PageGroup) => Promise<Buffer> {
  let pdfPromise: Promise<PDFDocument> | undefined;
  return async ({ firstPageNumber, pageCount }) => {
    // A file that is one document keeps its bytes, and so its digital signature.
    if (pageCount === file.pageCount) return file.content;
    pdfPromise ??= loadSplittablePdf(file.content);
    const pdf = await pdfPromise;
    // If the two parsers disagree on a damaged page tree, a page number may name another's page.
    if (pdf.getPageCount() !== file.pageCount)
      throw new Error(
        `pdf-lib counts ${pdf.getPageCount()} pages; PDF.js counts ${file.pageCount}`,
      );
    return extractPages(pdf, firstPageNumber, pageCount);
  };
}

function saveItem(
  services: Services,
  importId: string,
  source: CountedSource,
  group: PageGroup,
  content: Buffer | undefined,
): Promise<void> {
  const startPageIndex = source.startPageIndex + group.firstPageNumber - 1;
  return services.database.transaction().execute(async (transaction) => {
    const payImport = await selectPayImport(transaction, importId).forUpdate().executeTakeFirst();
    // Staff deleted the import, or an interrupted run saved these pages.
    if (!payImport || startPageIndex < payImport.splitPageCount) return;
    const fileColumns = content
      ? {
          fileId: await storeItemFile(services, transaction, payImport, content),
          assignmentId: await findItemAssignmentId(transaction, payImport, group),
        }
      : UNREADABLE_ITEM_COLUMNS;
    await transaction
      .insertInto('payImportItems')
      .values({
        ...group,
        ...fileColumns,
        importId,
        startPageIndex,
        sourceFileName: source.fileName,
      })
      .execute();
    await transaction
      .updateTable('payImports')
      .set({ splitPageCount: startPageIndex + group.pageCount })
      .where('id', '=', importId)
      .execute();
  });
}

/** Turns an uploaded file into items, then deletes it. */
export async function splitSource(
  services: Services,
  importId: string,
  source: CountedSource,
  context: FileNameContext,
): Promise<void> {
  const { database, logger } = services;
  const file = { ...source, content: await readStoredContent(services, source.storageKey) };

  async function saveProgress(readPageCount: number): Promise<void> {
    if (readPageCount % PROGRESS_INTERVAL_PAGE_COUNT !== 0 && readPageCount < source.pageCount)
      return;
    await database
      .updateTable('payImports')
      .set({ readPageCount: source.startPageIndex + readPageCount })
      .where('id', '=', importId)
      .execute();
  }

  const extractGroup = createGroupExtractor(file);
  for (const group of await matchFile(file, { ...context, onPageRead: saveProgress })) {
    const content = await extractGroup(group).catch((error: Error) => {
      logger.warn(
        { importId },
        `Page ${group.firstPageNumber} of file ${source.fileId} cannot be extracted: ${error.message}`,
      );
      return undefined;
    });
    await saveItem(services, importId, source, group, content);
  }
  await database.transaction().execute((transaction) => deleteFiles(transaction, [source.fileId]));
}
