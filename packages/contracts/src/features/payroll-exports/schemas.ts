import { number, object, type InferType } from 'yup';

export const PAYROLL_EXPORT_KINDS = [
  'approved_hours',
  'advances_to_pay',
  'advances_to_deduct',
] as const;
export type PayrollExportKind = (typeof PAYROLL_EXPORT_KINDS)[number];

const advanceTotalsSchema = object({
  rowCount: number().integer().required(),
  amountCents: number().integer().required(),
});

export const payrollExportSummarySchema = object({
  approvedHours: object({
    rowCount: number().integer().required(),
    workedMinutes: number().integer().required(),
  }),
  /** Entries of the period that the export leaves out until staff approve them. */
  submittedEntryCount: number().integer().required(),
  advancesToPay: advanceTotalsSchema,
  advancesToDeduct: advanceTotalsSchema,
});
export type PayrollExportSummary = InferType<typeof payrollExportSummarySchema>;
