// The entry of a worker thread. It is JavaScript because Node loads it without a transpiler.
import { parentPort, workerData } from 'node:worker_threads';

import writeXlsxFile from 'write-excel-file/node';

const CELL_FACTORIES = {
  // A text cell keeps leading zeros and is never evaluated; the `@` format keeps it so when edited.
  text: (value) => ({ type: String, value, format: '@' }),
  date: (value) => ({ type: Date, value: new Date(value), format: 'dd/mm/yyyy' }),
  integer: (value) => ({ type: Number, value }),
  // Excel shows the separators of the reader's language.
  decimal: (value) => ({ type: Number, value, format: '#,##0.00' }),
};

const { sheetName, columns, rows } = workerData;
const headerRow = columns.map(({ header }) => ({ value: header, fontWeight: 'bold' }));
const dataRows = rows.map((values) =>
  values.map((value, index) =>
    value === null ? null : CELL_FACTORIES[columns[index].cellType](value),
  ),
);
const workbook = writeXlsxFile([headerRow, ...dataRows], {
  sheet: sheetName,
  columns: columns.map(({ width }) => ({ width })),
  stickyRowsCount: 1,
});

parentPort.postMessage(await workbook.toBuffer());
