import { normalizePayrollNumber, normalizeSearchText } from '@relais/contracts';

import type { PayrollWorker } from '../../people/load-payroll-workers';

const MAX_NAME_WORD_COUNT = 6;

/** Without separators, `N’Diaye` equals `NDIAYE`. */
export function createNameKey(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

/** The key of every run of words in `text` that is short enough to be a name. */
export function collectNameKeys(text: string): Set<string> {
  const words = normalizeSearchText(text).split(' ');
  const keys = new Set<string>();
  for (const startIndex of words.keys()) {
    let key = '';
    for (const word of words.slice(startIndex, startIndex + MAX_NAME_WORD_COUNT)) {
      key += word;
      keys.add(key);
    }
  }
  return keys;
}

/** Looks workers up in constant time, so that the cost of a page is independent of their count. */
export class WorkerIndex {
  private readonly workersByName = new Map<string, PayrollWorker[]>();

  constructor(private readonly workersByNumber: Map<string, PayrollWorker>) {
    for (const worker of workersByNumber.values()) {
      const { firstName, lastName } = worker;
      for (const key of [firstName + lastName, lastName + firstName].map(createNameKey)) {
        const namesakes = this.workersByName.get(key) ?? [];
        namesakes.push(worker);
        this.workersByName.set(key, namesakes);
      }
    }
  }

  findByNumber(payrollNumber: string): PayrollWorker | undefined {
    return this.workersByNumber.get(normalizePayrollNumber(payrollNumber));
  }

  listByFullName(nameKeys: Set<string>): PayrollWorker[] {
    return [...nameKeys].flatMap((key) => this.workersByName.get(key) ?? []);
  }
}
