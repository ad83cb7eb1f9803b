import {
  MAX_TIME_ENTRY_IMPORT_ROW_COUNT,
  TIME_ENTRY_IMPORT_FIELDS,
  type TimeEntryImportField,
} from '@relais/contracts';

import type { FieldTexts, PreviewRow } from '../tables';
import { findHeader, TEMPLATE_HEADERS, type Header } from './find-header';
import { readCells } from './read-cells';
import { TableError } from './table-error';

/** No valid value is this long; the limit bounds what a refused row stores. */
const MAX_CELL_LENGTH = 60;

export type TableRow = Pick<PreviewRow, 'line' | 'cells'>;

interface HoursTable {
  headers: FieldTexts;
  rows: TableRow[];
}

function formatFieldNames(fields: TimeEntryImportField[]): string {
  return fields.map((field) => TEMPLATE_HEADERS[field]).join(', ');
}

function assertOneColumnPerField({ columnIndexes }: Header): void {
  const missingFields = TIME_ENTRY_IMPORT_FIELDS.filter((field) => !columnIndexes.has(field));
  if (missingFields.length > 0)
    throw new TableError('missing_columns', formatFieldNames(missingFields));
  const repeatedFields = TIME_ENTRY_IMPORT_FIELDS.filter(
    (field) => columnIndexes.get(field)?.length !== 1,
  );
  if (repeatedFields.length > 0)
    throw new TableError('repeated_column', formatFieldNames(repeatedFields));
}

/** Also removes invisible characters, and the NUL and lone surrogates that `jsonb` refuses. */
function cleanCell(cell = ''): string {
  return cell
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_CELL_LENGTH)
    .replace(/\p{C}/gu, '')
    .trim();
}

function pickFields(row: string[], { columnIndexes }: Header): FieldTexts {
  return Object.fromEntries(
    [...columnIndexes].map(([field, [columnIndex = 0]]) => [field, cleanCell(row[columnIndex])]),
  ) as FieldTexts;
}

/** A printed report repeats its header on each page, and has subtotals. */
function isDataRow(cells: FieldTexts, headers: FieldTexts): boolean {
  const isTotal = /^(?:sous[- ]|sub)?tota(?:l|ux)\b/i.test(cells.payrollNumber || cells.workDate);
  return (
    !isTotal &&
    TIME_ENTRY_IMPORT_FIELDS.some((field) => cells[field] !== '' && cells[field] !== headers[field])
  );
}

/** In a month-first file, `01/02/2027` would be misread without any error. One such date is a typo. */
function assertDayFirstDates(rows: TableRow[]): void {
  const hasDayFirstDate = rows.some(({ cells }) => /^(?:1[3-9]|[23]\d)[/.-]/.test(cells.workDate));
  const [firstRow, secondRow] = rows.filter(({ cells }) =>
    /^\d\d?[/.-](?:1[3-9]|[23]\d)[/.-]/.test(cells.workDate),
  );
  if (firstRow && secondRow && !hasDayFirstDate)
    throw new TableError('month_first_dates', `${firstRow.line} (${firstRow.cells.workDate})`);
}

/** Throws a TableError when the file is not one table of hours within the row limit. */
export async function readHoursTable(content: Buffer, contentType: string): Promise<HoursTable> {
  const fileRows = await readCells(content, contentType);
  const header = findHeader(fileRows);
  assertOneColumnPerField(header);
  const headers = pickFields(fileRows[header.rowIndex] ?? [], header);

  const rows: TableRow[] = [];
  for (const [rowIndex, fileRow] of fileRows.entries()) {
    const cells = pickFields(fileRow, header);
    if (rowIndex > header.rowIndex && isDataRow(cells, headers))
      rows.push({ line: rowIndex + 1, cells });
    if (rows.length > MAX_TIME_ENTRY_IMPORT_ROW_COUNT) throw new TableError('too_many_rows');
  }
  if (rows.length === 0) throw new TableError('no_rows');
  assertDayFirstDates(rows);
  return { headers, rows };
}
