import { calculatePayCents, groupPayLines, type PayLine, type TimeEntry } from '../time-entries';
import type { Advance, AdvanceCalculation, AdvanceStatus } from './schemas';

export const OPEN_ADVANCE_STATUSES: AdvanceStatus[] = ['requested', 'approved'];

type AdvanceAmount = Pick<Advance, 'amountCents' | 'status'>;

function sumAdvanceCents(advances: AdvanceAmount[], statuses: AdvanceStatus[]): number {
  return advances
    .filter(({ status }) => statuses.includes(status))
    .reduce((sum, { amountCents }) => sum + amountCents, 0);
}

/** The share of the pay, rounded down to whole euros. */
function calculateCapCents(payLines: PayLine[], sharePercent: number): number {
  return Math.floor(calculatePayCents(payLines, sharePercent) / 100) * 100;
}

function selectApprovedEntries(timeEntries: TimeEntry[]): TimeEntry[] {
  return timeEntries.filter(({ status }) => status === 'approved');
}

/** `timeEntries` and `advances` belong to one worker and one week. */
export function calculateAdvance(
  timeEntries: PayLine[],
  advances: AdvanceAmount[],
  sharePercent: number,
): AdvanceCalculation {
  // Without this subtraction, the same hours could be drawn again after each payment.
  const advancedCents = sumAdvanceCents(advances, ['requested', 'approved', 'paid']);
  return {
    payLines: groupPayLines(timeEntries),
    grossPayCents: calculatePayCents(timeEntries),
    sharePercent,
    shareCents: calculatePayCents(timeEntries, sharePercent),
    advancedCents,
    eligibleMaxCents: Math.max(calculateCapCents(timeEntries, sharePercent) - advancedCents, 0),
  };
}

/** The largest amount that staff can approve: approved hours only, less the week's other advances. */
export function calculateApprovableCents(
  timeEntries: TimeEntry[],
  otherAdvances: AdvanceAmount[],
  sharePercent: number,
): number {
  return calculateAdvance(selectApprovedEntries(timeEntries), otherAdvances, sharePercent)
    .eligibleMaxCents;
}

/** Positive when hours were reduced after an approval. */
export function calculateExcessCents(
  timeEntries: TimeEntry[],
  advances: AdvanceAmount[],
  sharePercent: number,
): number {
  const capCents = calculateCapCents(selectApprovedEntries(timeEntries), sharePercent);
  return Math.max(sumAdvanceCents(advances, ['approved', 'paid']) - capCents, 0);
}
