import { normalizeSearchText } from '@relais/contracts';

import type { PayrollWorker } from '../../people/load-payroll-workers';
import { collectNameKeys, createNameKey, type WorkerIndex } from './worker-index';

/** A shorter number without a label is a day, a month or a copy's index. */
const MIN_UNLABELLED_LENGTH = 3;
/** A shorter number without a label is as likely to be a file counter. */
const MIN_UNCONFIRMED_LENGTH = 4;
const LABELLED_NUMBER_PATTERN = /\bmat(?:ricule|r)?(?: |(?=\d))([a-z-]*\d[a-z\d-]*)/g;
const COUNTER_PATTERN = /\b(?:scan|img|image|doc|document|page|part|partie|lot|copie|copy) ?\d+\b/g;
/** `2026`, `dec2026`, `202612`, `20261231`, `122026` and `31122026`. */
const DATE_PATTERN = /^(?:(?:[a-z]{3,})?20\d\d|20\d\d[01]\d(?:[0-3]\d)?|(?:[0-3]\d)?[01]\d20\d\d)$/;
const PAYROLL_WORDS = new Set(
  `attestation bp bs bulletin certificat certificate de du employeur fiche paie pay paye payslip
  salaire slip travail janvier fevrier mars avril mai juin juillet aout septembre octobre novembre
  decembre janv fevr avr juil sept oct nov dec`.split(/\s+/),
);

export interface FileNameEvidence {
  payrollNumbers: string[];
  /** The name holds one number, and nothing suggests that it is not a payroll number. */
  isConclusive: boolean;
  /** The number may be a file counter, so its worker's name on the page must confirm it. */
  needsName: boolean;
  /** The workers whose full name it holds. */
  namedWorkers: PayrollWorker[];
}

export interface FileNameContext {
  period: string;
  workers: WorkerIndex;
  /** The numbers in the names of all the files of the import. */
  fileNameNumbers: Set<number>;
}

export function collectFileNameNumbers(fileNames: string[]): Set<number> {
  const digitRuns = fileNames.flatMap((fileName) => fileName.match(/\d+/g) ?? []);
  return new Set(digitRuns.filter(({ length }) => length >= MIN_UNLABELLED_LENGTH).map(Number));
}

/** Scanners and PDF splitters number their files consecutively from 1. */
function isPossibleCounter(payrollNumber: string, fileNameNumbers: Set<number>): boolean {
  if (!/^\d+$/.test(payrollNumber)) return false;
  const value = Number(payrollNumber);
  const isInSequence =
    value === 1 || fileNameNumbers.has(value - 1) || fileNameNumbers.has(value + 1);
  return isInSequence || payrollNumber.length < MIN_UNCONFIRMED_LENGTH;
}

/** A hyphen separates words, except inside a known payroll number such as `LY-0412`. */
function splitWords(baseName: string, workers: WorkerIndex): string[] {
  return baseName
    .split(/[\s_.]+/)
    .flatMap((part) =>
      /[a-z]/i.test(part) && workers.findByNumber(part)
        ? [part.toLowerCase()]
        : normalizeSearchText(part).split(' '),
    )
    .filter((word) => word !== '');
}

export function parseFileName(
  fileName: string,
  { period, workers, fileNameNumbers }: FileNameContext,
): FileNameEvidence {
  const text = splitWords(fileName.replace(/\(\d+\)|\.pdf$/gi, ' '), workers).join(' ');
  const labelledNumbers = [...text.matchAll(LABELLED_NUMBER_PATTERN)].map(([, number = '']) =>
    number.toUpperCase(),
  );
  const [year, month] = [period.slice(2, 4), period.slice(5)];
  const words = text
    .replace(LABELLED_NUMBER_PATTERN, '')
    .replace(COUNTER_PATTERN, 'counter')
    .split(' ')
    .filter(
      (word) =>
        word !== '' && !DATE_PATTERN.test(word) && word !== year + month && word !== month + year,
    );
  const unlabelledNumbers = words
    .filter((word) => /\d/.test(word) && word.length >= MIN_UNLABELLED_LENGTH)
    .map((word) => word.toUpperCase());

  const payrollNumbers = [...labelledNumbers, ...unlabelledNumbers];
  const nameKeys = collectNameKeys(text);
  const namedWorkers = workers.listByFullName(nameKeys);
  const [payrollNumber, ...otherNumbers] = payrollNumbers;
  if (!payrollNumber || otherNumbers.length > 0)
    return { payrollNumbers, namedWorkers, isConclusive: false, needsName: false };

  const worker = workers.findByNumber(payrollNumber);
  const hasWorkerName = !!worker && nameKeys.has(createNameKey(worker.lastName));
  const isConfirmed = labelledNumbers.length > 0 || hasWorkerName;
  const hasOnlyPayrollWords = words.every((word) => /\d/.test(word) || PAYROLL_WORDS.has(word));
  // Payroll software keeps leading zeros: `bulletin_101` is the 101st file, not worker 0101.
  const hasAllDigits = payrollNumber.length >= (worker?.payrollNumber.length ?? 0);
  return {
    payrollNumbers,
    namedWorkers,
    isConclusive: isConfirmed || (hasOnlyPayrollWords && hasAllDigits),
    needsName: !isConfirmed && isPossibleCounter(payrollNumber, fileNameNumbers),
  };
}
