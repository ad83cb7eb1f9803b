import { differenceInDays } from 'date-fns/differenceInDays';

import { addCalendarDays } from '../../calendar';
import { isRequiredDocumentType, type DocumentType } from './document-types';
import type { DocumentRow, DocumentState, DocumentVersion } from './schemas';

/** From the most urgent to the least. */
const DOCUMENT_ISSUES = ['expired', 'rejected', 'missing', 'expiring'] as const;
export type DocumentIssue = (typeof DOCUMENT_ISSUES)[number];

interface DocumentsSummary {
  /** Required types that are effective or under review. */
  providedCount: number;
  /** Required types with an effective version. */
  validCount: number;
  /** The rows that need the worker's action, most urgent first. */
  issues: { row: DocumentRow; issue: DocumentIssue }[];
}

/** Days before expiry, in descending order. A residence permit is renewed months ahead. */
function getReminderOffsetsDays(type: DocumentType): [number, ...number[]] {
  return type === 'identity' ? [120, 30, 7] : [30, 7];
}

/** The first reminder date after `today`; the last one is the day after `expiresAt`. */
export function getNextReminderDate(
  type: DocumentType,
  expiresAt: string | null,
  today: string,
): string | null {
  if (!expiresAt) return null;
  const reminderDates = [...getReminderOffsetsDays(type), -1].map((offsetDays) =>
    addCalendarDays(expiresAt, -offsetDays),
  );
  return reminderDates.find((date) => date > today) ?? null;
}

function hasExpired({ expiryInstant }: DocumentVersion, currentTime: Date): boolean {
  return expiryInstant !== null && currentTime >= new Date(expiryInstant);
}

export function getDocumentState(
  { latestVersion }: Pick<DocumentRow, 'latestVersion'>,
  currentTime: Date,
): DocumentState {
  if (!latestVersion) return 'missing';
  if (latestVersion.status === 'rejected') return 'rejected';
  if (latestVersion.status !== 'approved') return 'pending';
  return hasExpired(latestVersion, currentTime) ? 'expired' : 'valid';
}

export function getEffectiveDocumentVersion(
  { approvedVersion }: DocumentRow,
  currentTime: Date,
): DocumentVersion | null {
  return approvedVersion && !hasExpired(approvedVersion, currentTime) ? approvedVersion : null;
}

/** Why the row needs the worker's action, if it does. */
export function getDocumentIssue(row: DocumentRow, currentTime: Date): DocumentIssue | null {
  const state = getDocumentState(row, currentTime);
  if (state === 'pending') return null;
  if (state === 'missing') return isRequiredDocumentType(row.type) ? state : null;
  if (state !== 'valid') return state;
  const expiryInstant = row.latestVersion?.expiryInstant;
  const [renewalPeriodDays] = getReminderOffsetsDays(row.type);
  return expiryInstant && differenceInDays(expiryInstant, currentTime) <= renewalPeriodDays
    ? 'expiring'
    : null;
}

/** Summarizes the required types; optional rows are ignored. */
export function summarizeDocuments(rows: DocumentRow[], currentTime: Date): DocumentsSummary {
  const requiredRows = rows.filter(({ type }) => isRequiredDocumentType(type));
  const validRows = requiredRows.filter((row) => getEffectiveDocumentVersion(row, currentTime));
  const providedRows = requiredRows.filter(
    (row) => validRows.includes(row) || row.latestVersion?.status === 'pending',
  );
  const issues = DOCUMENT_ISSUES.flatMap((issue) =>
    requiredRows
      .filter((row) => getDocumentIssue(row, currentTime) === issue)
      .map((row) => ({ row, issue })),
  );
  return { providedCount: providedRows.length, validCount: validRows.length, issues };
}

/** The app route of a row. */
export function getDocumentPath({ type, label }: Pick<DocumentRow, 'type' | 'label'>): string {
  return label ? `/documents/${type}?label=${encodeURIComponent(label)}` : `/documents/${type}`;
}

export function createMissingDocumentRow(
  type: DocumentType,
  label: string | null = null,
): DocumentRow {
  return { type, label, state: 'missing', latestVersion: null, approvedVersion: null };
}
