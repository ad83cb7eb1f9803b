import { normalizePayrollNumber, type TimeEntryImportField } from '@relais/contracts';

import type { PayrollWorker } from '../../people/load-payroll-workers';
import { resolveShift, type ResolvedShift } from '../../time-entries/time-entry-checks';
import type { PreviewRow, RowRefusal } from '../tables';
import { parseBreakMinutes, parsePayrollNumber, parseTime, parseWorkDate } from './parse-values';
import type { TableRow } from './read-hours-table';

export interface ParsedRow extends TableRow {
  userId: string;
  shift: ResolvedShift;
}

export function findRowWorker(
  { cells }: TableRow,
  workers: Map<string, PayrollWorker>,
): PayrollWorker | undefined {
  return workers.get(normalizePayrollNumber(parsePayrollNumber(cells.payrollNumber)));
}

/** Returns the row's worker and shift, or a refused row that names its first invalid cell. */
export function parseRow(
  row: TableRow,
  workers: Map<string, PayrollWorker>,
): ParsedRow | PreviewRow {
  const { cells } = row;
  const worker = findRowWorker(row, workers);
  const refuseCell = (
    field: TimeEntryImportField,
    errorCode: RowRefusal['errorCode'],
  ): PreviewRow => ({
    ...row,
    userId: worker?.id ?? null,
    shift: null,
    exceededLimits: [],
    outcome: 'refusal',
    refusal: { field, errorCode: cells[field] === '' ? 'missing_value' : errorCode },
  });

  if (!worker) return refuseCell('payrollNumber', 'unknown_payroll_number');
  const workDate = parseWorkDate(cells.workDate);
  if (!workDate) return refuseCell('workDate', 'invalid_date');
  const startTime = parseTime(cells.startTime);
  if (!startTime) return refuseCell('startTime', 'invalid_time');
  const endTime = parseTime(cells.endTime);
  if (!endTime) return refuseCell('endTime', 'invalid_time');
  if (endTime === startTime) return refuseCell('endTime', 'empty_shift');
  const breakMinutes = parseBreakMinutes(cells.breakMinutes);
  if (breakMinutes === undefined) return refuseCell('breakMinutes', 'invalid_break');

  return {
    ...row,
    userId: worker.id,
    shift: resolveShift(workDate, { startTime, endTime, breakMinutes }, worker.timeZone),
  };
}
