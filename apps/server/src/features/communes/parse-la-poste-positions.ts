import {
  decimalSchema,
  latitudeSchema,
  longitudeSchema,
  normalizeSearchText,
  type Position,
} from '@relais/contracts';
import Papa from 'papaparse';

import { OperatorError } from '../../operator-error';

// Column names after normalizeSearchText; La Poste has published the position under each of these.
const CODE_COLUMN = 'code commune insee';
const POSITION_COLUMNS = ['geopoint', 'coordonnees gps', 'coordonnees geographiques'];

function parsePosition(cell = ''): Position | undefined {
  const [latitude, longitude, ...extraParts] = cell.split(',');
  const isValid =
    latitudeSchema.required().isValidSync(latitude) &&
    longitudeSchema.required().isValidSync(longitude);
  if (!isValid || extraParts.length > 0) return undefined;
  return {
    latitude: decimalSchema.required().cast(latitude),
    longitude: decimalSchema.required().cast(longitude),
  };
}

/** Reads the "Base officielle des codes postaux" into positions by INSEE code. */
export function parseLaPostePositions(csvText: string): Map<string, Position> {
  const lines = csvText.split(/\r\n?|\n/);
  const headerIndex = lines.findIndex((line) => normalizeSearchText(line).includes(CODE_COLUMN));
  if (headerIndex === -1)
    throw new OperatorError('The file has no code_commune_insee column; expected a UTF-8 CSV');

  const [header = [], ...rows] = Papa.parse<string[]>(lines.slice(headerIndex).join('\n'), {
    skipEmptyLines: 'greedy',
  }).data;
  const columnNames = header.map(normalizeSearchText);
  const codeIndex = columnNames.indexOf(CODE_COLUMN);
  const positionIndex = columnNames.findIndex((name) => POSITION_COLUMNS.includes(name));
  if (positionIndex === -1)
    throw new OperatorError(
      `The file has no _geopoint column; its columns are ${header.join(', ')}`,
    );

  const positionsByCode = new Map<string, Position>();
  for (const row of rows) {
    // A spreadsheet drops the leading zero of departments 01 to 09.
    const code = row[codeIndex]?.trim().toUpperCase().padStart(5, '0');
    const position = parsePosition(row[positionIndex]);
    if (code && position) positionsByCode.set(code, position);
  }
  if (positionsByCode.size === 0)
    throw new OperatorError('No row has a _geopoint of the form "46.15,4.93"');
  return positionsByCode;
}
