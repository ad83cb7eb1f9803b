import {
  normalizeSearchText,
  TIME_ENTRY_IMPORT_FIELDS,
  type TimeEntryImportField,
} from '@relais/contracts';

import type { FieldTexts } from '../tables';

export const MAX_HEADER_LINE = 50;

export const TEMPLATE_HEADERS: FieldTexts = {
  payrollNumber: 'Matricule',
  workDate: 'Date',
  startTime: 'Début',
  endTime: 'Fin',
  breakMinutes: 'Pause (minutes)',
};

/** Articles, and the units and formats that the fields have anyway. `Pause (h)` is not a match. */
const IGNORED_WORD_PATTERN =
  /\b(?:d|de|du|l|la|en|in|of|mins?|minutes?|mn|hh|mm|jj|aa|aaaa|dd|yyyy)\b| /g;

/** By priority: `Jour` is the date only in a table without `Date`. */
const HEADER_PATTERNS: Record<TimeEntryImportField, RegExp[]> = {
  payrollNumber: [
    /^(?:no?|num|numero)?(?:matricule|matr?)(?:salarie|interimaire|paie)?$/,
    /^(?:(?:payroll|employee|staff|worker)(?:number|no|id)|(?:no?|numero)salarie)$/,
  ],
  workDate: [/^(?:work|shift)?date(?:travail|travaillee|jour|worked)?$/, /^(?:jour|journee|day)$/],
  startTime: [/^(?:(?:heure|h)?debut|start(?:time)?)$/, /^(?:heure)?(?:arrivee|entree)$/],
  endTime: [/^(?:(?:heure|h)?fin|(?:end|finish)(?:time)?)$/, /^(?:heure)?(?:depart|sortie)$/],
  breakMinutes: [/^(?:(?:duree|temps)?pauses?|breaks?(?:time|duration)?)$/],
};

export interface Header {
  rowIndex: number;
  /** The indexes of the columns that match each field that was found. */
  columnIndexes: Map<TimeEntryImportField, number[]>;
}

function matchColumns(row: string[]): Header['columnIndexes'] {
  const names = row.map((cell) =>
    normalizeSearchText(cell.normalize('NFKC'))
      .replace(IGNORED_WORD_PATTERN, '')
      .replace(/minutes$/, ''),
  );
  const columnIndexes: Header['columnIndexes'] = new Map();
  for (const field of TIME_ENTRY_IMPORT_FIELDS) {
    const pattern = HEADER_PATTERNS[field].find((candidate) =>
      names.some((name) => candidate.test(name)),
    );
    if (pattern)
      columnIndexes.set(
        field,
        names.flatMap((name, index) => (pattern.test(name) ? index : [])),
      );
  }
  return columnIndexes;
}

/** The first row that names the most fields; titles and empty rows may precede it. */
export function findHeader(rows: string[][]): Header {
  let header: Header = { rowIndex: 0, columnIndexes: new Map() };
  for (const [rowIndex, row] of rows.slice(0, MAX_HEADER_LINE).entries()) {
    const columnIndexes = matchColumns(row);
    if (columnIndexes.size > header.columnIndexes.size) header = { rowIndex, columnIndexes };
  }
  return header;
}
