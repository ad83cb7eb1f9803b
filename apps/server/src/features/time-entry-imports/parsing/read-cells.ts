import { CONTENT_TYPES, TIME_ENTRY_IMPORT_FIELDS } from '@relais/contracts';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';

import { findHeader, MAX_HEADER_LINE } from './find-header';
import { TableError } from './table-error';

const ENCODINGS = ['UTF-8', 'UTF-16', 'windows-1252'];
const DELIMITERS = [';', ',', '\t', '|'];
const MS_PER_MINUTE = 60_000;
/** Excel stores a time without a date on its epoch day, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

function countHeaderFields({ rows }: { rows: string[][] }): number {
  return findHeader(rows).columnIndexes.size;
}

function selectBestTable<Table extends { rows: string[][] }>(tables: Table[]): Table | undefined {
  return tables.toSorted(
    (first, second) => countHeaderFields(second) - countHeaderFields(first),
  )[0];
}

function decodeText(content: Buffer): string {
  const { encoding } = detect(content, { detectEncodings: ENCODINGS });
  if (!encoding) throw new TableError('unreadable_table');
  return iconv.decode(content, encoding);
}

function readCsvCells(content: Buffer): string[][] {
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  // The header decides the delimiter: a title above it defeats a guess from field counts.
  const preview = selectBestTable(
    DELIMITERS.map((delimiter) => ({
      delimiter,
      rows: Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_LINE }).data,
    })),
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: preview?.delimiter });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) throw new TableError('unclosed_quote', String((quoteError.row ?? 0) + 1));
  return data;
}

function formatXlsxCell(cell: unknown): string {
  if (typeof cell === 'string' || typeof cell === 'number' || typeof cell === 'boolean')
    return String(cell);
  if (!(cell instanceof Date)) return '';
  // A time is a binary fraction of a day, so 08:20 can be read as 08:19:59.999.
  const date = new Date(Math.round(cell.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
  const [day, time] = [date.toISOString().slice(0, 10), date.toISOString().slice(11, 16)];
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

async function readXlsxCells(content: Buffer): Promise<string[][]> {
  const sheets = await readXlsxFile(content)
    .then((workbook) =>
      workbook.map(({ sheet, data }) => ({
        name: sheet,
        rows: data.map((row) => row.map(formatXlsxCell)),
      })),
    )
    .catch(() => {
      throw new TableError('unreadable_table');
    });
  const hoursSheets = sheets.filter(
    (sheet) => countHeaderFields(sheet) === TIME_ENTRY_IMPORT_FIELDS.length,
  );
  if (hoursSheets.length > 1)
    throw new TableError('multiple_sheets', hoursSheets.map(({ name }) => name).join(', '));
  return selectBestTable(sheets)?.rows ?? [];
}

/** Returns every row as text, empty rows included, so that an index gives a line number. */
export async function readCells(content: Buffer, contentType: string): Promise<string[][]> {
  return contentType === CONTENT_TYPES.xlsx ? readXlsxCells(content) : readCsvCells(content);
}
