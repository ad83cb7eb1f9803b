import type {
  TimeEntryImport,
  TimeEntryImportField,
  TimeEntryImportItem,
  WorkTimeLimit,
} from '@relais/contracts';
import type { Selectable } from 'kysely';

import type { Json, Timestamp } from '../../database/column-types';
import type { ResolvedShift } from '../time-entries/time-entry-checks';

export type FieldTexts = Record<TimeEntryImportField, string>;
export type ImportFailure = Pick<TimeEntryImport, 'errorCode' | 'errorLocation'>;
export type ImportTotals = Pick<
  TimeEntryImport,
  `${TimeEntryImportItem['outcome']}Count` | 'workerCount' | 'workedMinutes'
>;

export interface RowRefusal {
  errorCode: NonNullable<TimeEntryImportItem['errorCode']>;
  field: TimeEntryImportField;
}

export interface TimeEntryImportsTables {
  timeEntryImports: {
    id: string;
    /** The only user who reaches the import. */
    staffId: string;
    /** Null once the file is read, which deletes it. */
    fileId: string | null;
    status: TimeEntryImport['status'];
    failure: Json<ImportFailure> | null;
    /** The file's own header of each field. */
    headers: Json<FieldTexts> | null;
    /** Replaces the rows, which publication deletes. */
    publishedTotals: Json<ImportTotals> | null;
    createdAt: Timestamp;
  };
  timeEntryImportRows: {
    importId: string;
    line: number;
    cells: Json<FieldTexts>;
    userId: string | null;
    shift: Json<ResolvedShift> | null;
    outcome: TimeEntryImportItem['outcome'];
    refusal: Json<RowRefusal> | null;
    exceededLimits: WorkTimeLimit[];
  };
}

export type PreviewRow = Omit<
  Selectable<TimeEntryImportsTables['timeEntryImportRows']>,
  'importId'
>;
