import { CONTENT_TYPES, TIME_ENTRY_IMPORT_FIELDS } from '@relais/contracts';
import writeXlsxFile from 'write-excel-file/node';

import type { Download } from '../../http/implement-route';
import { TEMPLATE_HEADERS } from './parsing/find-header';

// The example is above the header, where it cannot be imported by mistake.
const INSTRUCTIONS = [
  'Relevé d’heures : une ligne par personne et par journée de travail.',
  'Exemple : matricule 0412, le 08/01/2027, de 8:30 à 16:30, 45 minutes de pause.',
];

export async function createTimeEntryTemplate(): Promise<Download> {
  const headerRow = TIME_ENTRY_IMPORT_FIELDS.map((field) => ({
    value: TEMPLATE_HEADERS[field],
    fontWeight: 'bold' as const,
  }));
  const rows = [...INSTRUCTIONS.map((instruction) => [instruction]), headerRow];
  const workbook = writeXlsxFile(rows, {
    sheet: 'Heures',
    columns: headerRow.map(() => ({ width: 18 })),
    stickyRowsCount: rows.length,
  });
  return {
    fileName: 'modele-releve-heures.xlsx',
    contentType: CONTENT_TYPES.xlsx,
    content: await workbook.toBuffer(),
  };
}
