import {
  countDaysBetween,
  MAX_ASSIGNMENT_DAY_COUNT,
  type AssignmentPeriod,
  type ExtendAssignmentRequest,
} from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { ConflictError, InvalidFieldError, UnprocessableError } from '../../http/errors';
import type { ManagedUser } from '../auth/staff-access';
import { listMissingRequiredTypes } from '../documents/effective-documents';

export function assertValidPeriod({ startDate, endDate }: AssignmentPeriod): void {
  if (endDate < startDate) {
    throw new InvalidFieldError(
      { path: 'endDate', code: 'end_before_start' },
      `endDate ${endDate} is before startDate ${startDate}`,
    );
  }
  if (countDaysBetween(startDate, endDate) >= MAX_ASSIGNMENT_DAY_COUNT) {
    throw new InvalidFieldError(
      { path: 'endDate', code: 'assignment_too_long' },
      `startDate ${startDate} to endDate ${endDate} exceeds ${MAX_ASSIGNMENT_DAY_COUNT} days`,
    );
  }
}

export function assertNoDeletion({ id, deletionRequestedAt, purgedAt }: ManagedUser): void {
  if (deletionRequestedAt || purgedAt)
    throw new ConflictError('assignment_user_deleted', `User ${id} requested deletion`);
}

/** Throws until staff confirm that required documents will not be effective on `endDate`. */
export async function assertDocumentWarningConfirmed(
  database: Database,
  userId: string,
  { endDate, hasConfirmedDocumentWarning }: ExtendAssignmentRequest,
): Promise<void> {
  if (hasConfirmedDocumentWarning) return;
  const documentTypes = await listMissingRequiredTypes(database, userId, endDate);
  if (documentTypes.length > 0) {
    throw new UnprocessableError(
      'assignment_documents_expiring',
      `Documents ${documentTypes.join(', ')} are not effective on endDate ${endDate}; set hasConfirmedDocumentWarning to continue`,
      { documentTypes },
    );
  }
}
