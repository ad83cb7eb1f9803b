import { normalizePayrollNumber, type PayImportItemErrorCode } from '@relais/contracts';

import type { PayrollWorker } from '../../people/load-payroll-workers';
import type { TextLayout } from '../pdf/text-layout';
import type { PayImportItemRow } from '../tables';
import type { FileNameEvidence } from './parse-file-name';
import { readPayslipFields } from './payslip-fields';
import { collectNameKeys, createNameKey, type WorkerIndex } from './worker-index';

export type PageMatch = Pick<
  PayImportItemRow,
  | 'userId'
  | 'matchSource'
  | 'errorCode'
  | 'payrollNumbers'
  | 'mentionedUserIds'
  | 'netPayAmountsCents'
>;

interface PageNames {
  nameKeys: Set<string>;
  /** The workers whose full name is printed. */
  namedWorkers: PayrollWorker[];
  /** Those of them whose payroll number is printed too, with or without a label. */
  listedWorkers: PayrollWorker[];
}

function readPageNames(layout: TextLayout, workers: WorkerIndex): PageNames {
  const text = layout.flatMap((line) => line.map((segment) => segment.text)).join(' ');
  const nameKeys = collectNameKeys(text);
  const tokens = new Set(text.split(/[\s:;()]+/).map(normalizePayrollNumber));
  const namedWorkers = workers.listByFullName(nameKeys);
  const listedWorkers = namedWorkers.filter(({ payrollNumber }) =>
    tokens.has(normalizePayrollNumber(payrollNumber)),
  );
  return { nameKeys, namedWorkers, listedWorkers };
}

/** A name never matches a page; it only casts doubt on the match by number. */
function findNameError(
  owner: PayrollWorker,
  { nameKeys, namedWorkers, listedWorkers }: PageNames,
  needsName: boolean,
): PayImportItemErrorCode | null {
  const ownerKey = createNameKey(owner.firstName + owner.lastName);
  const hasOtherName = ({ firstName, lastName }: PayrollWorker): boolean =>
    createNameKey(firstName + lastName) !== ownerKey;
  if (listedWorkers.some(hasOtherName)) return 'multiple_payroll_numbers';
  const hasLastName = nameKeys.has(createNameKey(owner.lastName));
  const hasBothNames = hasLastName && nameKeys.has(createNameKey(owner.firstName));
  const isConfirmed = namedWorkers.some(hasOtherName) ? hasBothNames : hasLastName || !needsName;
  return isConfirmed ? null : 'name_mismatch';
}

function contradictsFileName(
  owner: PayrollWorker,
  { payrollNumbers, namedWorkers, isConclusive }: FileNameEvidence,
  workers: WorkerIndex,
): boolean {
  if (namedWorkers.length > 0 && !namedWorkers.includes(owner)) return true;
  return payrollNumbers
    .filter(
      (number) => normalizePayrollNumber(number) !== normalizePayrollNumber(owner.payrollNumber),
    )
    .some(
      (number) =>
        workers.findByNumber(number) !== undefined ||
        (isConclusive && number.length === owner.payrollNumber.length),
    );
}

export function matchPage(
  layout: TextLayout,
  fileName: FileNameEvidence,
  workers: WorkerIndex,
): PageMatch {
  const fields = readPayslipFields(layout);
  const names = readPageNames(layout, workers);
  const usesFileName = fields.payrollNumbers.length === 0 && fileName.isConclusive;
  const { payrollNumbers, needsName } = usesFileName ? fileName : fields;
  const numberedWorkers = payrollNumbers.flatMap((number) => workers.findByNumber(number) ?? []);
  const [owner] = numberedWorkers;

  function findError(): PayImportItemErrorCode | null {
    if (!payrollNumbers[0]) return 'no_payroll_number';
    if (payrollNumbers.length > 1) return 'multiple_payroll_numbers';
    if (!owner) return 'unknown_payroll_number';
    if (contradictsFileName(owner, fileName, workers)) return 'file_name_conflict';
    return findNameError(owner, names, needsName);
  }

  const errorCode = findError();
  const otherWorkers =
    payrollNumbers.length === 0 || errorCode === 'name_mismatch'
      ? names.namedWorkers
      : names.listedWorkers;
  const match = {
    errorCode,
    payrollNumbers,
    netPayAmountsCents: fields.netPayAmountsCents,
    mentionedUserIds: [...new Set([...numberedWorkers, ...otherWorkers].map(({ id }) => id))],
  };
  if (errorCode || !owner) return { ...match, userId: null, matchSource: null };
  return { ...match, userId: owner.id, matchSource: usesFileName ? 'file_name' : 'page_text' };
}
