import writeXlsxFile, { type Cell } from 'write-excel-file/node';

export type ExportColumn<Row> = [
  header: string,
  characterWidth: number,
  createCell: (row: Row) => Cell,
];

/** A text cell keeps leading zeros and is never evaluated; the `@` format keeps it so when edited. */
export function createTextCell(text: string | null): Cell {
  return text === null ? null : { type: String, value: text, format: '@' };
}

export function createDateCell(date: string | null): Cell {
  return date === null ? null : { type: Date, value: new Date(date), format: 'dd/mm/yyyy' };
}

/** Excel shows the separators of the reader's language. */
export function createDecimalCell(value: number): Cell {
  return { type: Number, value, format: '#,##0.00' };
}

export function writeWorkbook<Row>(
  sheetName: string,
  rows: Row[],
  columns: ExportColumn<NoInfer<Row>>[],
): Promise<Buffer> {
  const headerRow = columns.map(([header]): Cell => ({ value: header, fontWeight: 'bold' }));
  const dataRows = rows.map((row) => columns.map(([, , createCell]) => createCell(row)));
  return writeXlsxFile([headerRow, ...dataRows], {
    sheet: sheetName,
    columns: columns.map(([, width]) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}
