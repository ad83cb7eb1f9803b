import type { PayImportItem, PayImportItemErrorCode } from '@relais/contracts';
import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/create-database';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import type { PayImportItemRow, PayImportRow } from './tables';

type SelectedRow = PayImportItemRow & Pick<PayImportItem, 'user'> & { isPublished: boolean };
export type ReviewedItem = PayImportItem & Pick<PayImportItemRow, 'isDuplicateAccepted'>;

/** A condition on `users`: an automatic match lasts while the worker has the item's number. */
const IS_MATCH_CURRENT = sql<boolean>`(
  match_source = 'staff' or upper(ltrim(payroll_number, '0')) = upper(ltrim(payroll_numbers[1], '0'))
)`;

/** Matches the items whose worker already has this document: same period, or same assignment. */
export function matchPublishedItems({ kind, period }: PayImportRow): RawBuilder<boolean> {
  const isSameDocument =
    kind === 'payslip'
      ? sql`published.period = ${period}`
      : sql`published.assignment_id = pay_import_items.assignment_id`;
  return sql`exists (
    select from pay_documents published
    where published.user_id = pay_import_items.user_id
      and published.kind = ${kind} and published.revoked_at is null and ${isSameDocument}
  )`;
}

/** An item continues the pages just before it in the same file, unless it has another owner. */
export function canAttachItem(item: PayImportItemRow, previous: PayImportItemRow): boolean {
  const isAdjacent =
    item.firstPageNumber > 1 &&
    previous.startPageIndex + previous.pageCount === item.startPageIndex;
  const hasOtherOwner = item.userId !== null && item.userId !== previous.userId;
  return (
    isAdjacent &&
    !hasOtherOwner &&
    [item, previous].every(({ fileId, isDiscarded }) => fileId !== null && !isDiscarded)
  );
}

function getDocumentKey({ userId, assignmentId }: PayImportItemRow): string {
  return `${userId} ${assignmentId}`;
}

/** The id of the first item of each document. An automatic match precedes a manual one. */
function findOriginalItemIds(rows: SelectedRow[]): Set<string> {
  const originalIds = new Map<string, string>();
  const rankedRows = rows
    .filter(({ isDiscarded }) => !isDiscarded)
    .sort(
      (first, second) =>
        Number(first.matchSource === 'staff') - Number(second.matchSource === 'staff'),
    );
  for (const row of rankedRows) {
    if (!originalIds.has(getDocumentKey(row))) originalIds.set(getDocumentKey(row), row.id);
  }
  return new Set(originalIds.values());
}

function classifyItem(
  row: SelectedRow,
  { kind }: PayImportRow,
  isOriginal: boolean,
): { status: PayImportItem['status']; errorCode?: PayImportItemErrorCode } {
  if (row.isDiscarded) return { status: 'discarded' };
  // Without an errorCode, the worker's branch or payroll number changed after the match.
  if (!row.user)
    return { status: 'unmatched', errorCode: row.errorCode ?? 'unknown_payroll_number' };
  if (kind === 'certificate' && !row.assignmentId)
    return { status: 'unmatched', errorCode: 'assignment_required' };
  if (row.isDuplicateAccepted) return { status: 'matched' };
  if (row.isPublished) return { status: 'duplicate', errorCode: 'duplicate_of_published' };
  return isOriginal
    ? { status: 'matched' }
    : { status: 'duplicate', errorCode: 'duplicate_in_import' };
}

function getUnambiguousAmount([amountCents, ...otherAmountsCents]: number[]): number | null {
  return otherAmountsCents.every((other) => other === amountCents) ? (amountCents ?? null) : null;
}

export async function listImportItems(
  database: Database,
  staff: AuthenticatedUser,
  payImport: PayImportRow,
): Promise<ReviewedItem[]> {
  const rows = await database
    .selectFrom('payImportItems')
    .selectAll()
    .select((builder) => [
      matchPublishedItems(payImport).as('isPublished'),
      jsonObjectFrom(
        builder
          .selectFrom('users')
          .select(['users.id', 'firstName', 'lastName', 'payrollNumber'])
          .whereRef('users.id', '=', 'payImportItems.userId')
          .where('branchId', 'in', staff.staffBranchIds)
          .where(IS_MATCH_CURRENT),
      ).as('user'),
    ])
    .where('importId', '=', payImport.id)
    .orderBy('startPageIndex')
    .execute();

  const originalIds = findOriginalItemIds(rows);
  return rows.map((row, index) => {
    const previous = rows[index - 1];
    const { status, errorCode } = classifyItem(row, payImport, originalIds.has(row.id));
    return {
      ...row,
      status,
      errorCode,
      userId: row.user?.id,
      netPayCents:
        payImport.kind === 'payslip' ? getUnambiguousAmount(row.netPayAmountsCents) : null,
      canAttachToPrevious: !!previous && canAttachItem(row, previous),
    };
  });
}
