import { MAX_PAY_IMPORT_PAGE_COUNT } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import type { Job } from '../../jobs/job';
import { publishChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { readStoredContent } from '../files/store-file';
import { loadPayrollWorkers } from '../people/load-payroll-workers';
import { deleteSources } from './delete-pay-import';
import { selectPayImport } from './import-rows';
import { collectFileNameNumbers, type FileNameContext } from './matching/parse-file-name';
import { WorkerIndex } from './matching/worker-index';
import { countPdfPages } from './pdf/read-pdf';
import { splitSource, type CountedSource } from './split-source';
import type { PayImportRow } from './tables';

/** Gives each source its page range. Returns undefined as soon as the page limit is exceeded. */
async function countSourcePages(
  services: Services,
  payImport: PayImportRow,
): Promise<CountedSource[] | undefined> {
  const { database } = services;
  const sources = await database
    .selectFrom('payImportSources')
    .innerJoin('files', 'files.id', 'fileId')
    .select(['fileId', 'fileName', 'storageKey', 'startPageIndex', 'pageCount'])
    .where('importId', '=', payImport.id)
    .orderBy('sequenceNumber')
    .execute();

  const countedSources: CountedSource[] = [];
  let startPageIndex = sources[0]?.startPageIndex ?? payImport.splitPageCount;
  for (const source of sources) {
    const pageCount =
      source.pageCount ??
      (await countPdfPages(await readStoredContent(services, source.storageKey)));
    if (startPageIndex + pageCount > MAX_PAY_IMPORT_PAGE_COUNT) return undefined;
    await database
      .updateTable('payImportSources')
      .set({ startPageIndex, pageCount })
      .where('fileId', '=', source.fileId)
      .execute();
    countedSources.push({ ...source, startPageIndex, pageCount });
    startPageIndex += pageCount;
  }
  await database
    .updateTable('payImports')
    .set({ pageCount: startPageIndex })
    .where('id', '=', payImport.id)
    .execute();
  return countedSources;
}

/** The items of earlier files stay reviewable. */
function refuseSources(
  { database }: Services,
  { id, splitPageCount }: PayImportRow,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('payImports')
      .set({ status: splitPageCount > 0 ? 'ready' : 'failed', errorCode: 'too_many_pages' })
      .where('id', '=', id)
      .execute();
    await deleteSources(transaction, id);
  });
}

async function loadFileNameContext(
  database: Database,
  { id, staffId, period }: PayImportRow,
  sources: CountedSource[],
): Promise<FileNameContext> {
  const earlierSources = await database
    .selectFrom('payImportItems')
    .select('sourceFileName as fileName')
    .where('importId', '=', id)
    .execute();
  const fileNames = [...earlierSources, ...sources].map(({ fileName }) => fileName);
  return {
    period,
    workers: new WorkerIndex(await loadPayrollWorkers(database, staffId)),
    fileNameNumbers: collectFileNameNumbers(fileNames),
  };
}

async function splitSources(
  services: Services,
  payImport: PayImportRow,
  sources: CountedSource[],
): Promise<void> {
  const { database } = services;
  const context = await loadFileNameContext(database, payImport, sources);
  for (const source of sources) {
    const isDeleted = !(await selectPayImport(database, payImport.id).executeTakeFirst());
    if (isDeleted) return;
    await splitSource(services, payImport.id, source, context);
  }
  await database
    .updateTable('payImports')
    .set({ status: 'ready' })
    .where('id', '=', payImport.id)
    .execute();
}

export const processPayImportJob: Job<{ importId: string }> = {
  name: 'process_pay_import',
  async runJob(services, { importId }) {
    const payImport = await selectPayImport(services.database, importId).executeTakeFirst();
    if (payImport?.status !== 'processing') return;
    const sources = await countSourcePages(services, payImport);
    if (sources) await splitSources(services, payImport, sources);
    else await refuseSources(services, payImport);
    await publishChange(services.database, { topics: ['imports'], userId: payImport.staffId });
  },
};
