import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import limitConcurrency from 'p-limit';

// build.ts writes a file of the same name beside the bundle.
const THREAD_URL = new URL('./workbook-thread.js', import.meta.url);

// A thread holds its whole workbook in memory.
const runWithThreadSlot = limitConcurrency(1);

export type ExportColumn<Row> = [
  header: string,
  characterWidth: number,
  cellType: 'text' | 'date' | 'integer' | 'decimal',
  getValue: (row: Row) => string | number | null,
];

/** Runs in a worker thread: the library is synchronous, and takes seconds for 30,000 rows. */
export function writeWorkbook<Row>(
  sheetName: string,
  rows: Row[],
  columns: ExportColumn<NoInfer<Row>>[],
): Promise<Buffer> {
  const workerData = {
    sheetName,
    columns: columns.map(([header, width, cellType]) => ({ header, width, cellType })),
    rows: rows.map((row) => columns.map(([, , , getValue]) => getValue(row))),
  };
  return runWithThreadSlot(async () => {
    const [content] = await once(new Worker(THREAD_URL, { workerData, execArgv: [] }), 'message');
    return Buffer.from(content as Uint8Array);
  });
}
