import type { BulkExtensionRequest, ExtensionCheck } from '@relais/contracts';

import { HttpError, NotFoundError } from '../../http/errors';
import { extendAssignment, lockExtendableAssignment } from '../assignments/change-assignment';
import type { DecisionContext } from '../audit/staff-decisions';
import { listMissingRequiredTypes } from '../documents/effective-documents';
import { selectPersonSummary } from '../people/select-person-summary';

type SelectedAssignment = Pick<ExtensionCheck, 'id' | 'user' | 'clientName' | 'jobTitle'>;

async function listManagedAssignments(
  { transaction, staff }: DecisionContext,
  assignmentIds: string[],
): Promise<SelectedAssignment[]> {
  const assignments = await transaction
    .selectFrom('assignments')
    .select(['id', 'clientName', 'jobTitle', selectPersonSummary('assignments.userId').as('user')])
    .where('id', 'in', assignmentIds)
    .where('branchId', 'in', staff.staffBranchIds)
    // Locking workers in id order prevents a deadlock with another bulk change.
    .orderBy('userId')
    .execute();
  const foundIds = new Set(assignments.map(({ id }) => id));
  const missingId = assignmentIds.find((id) => !foundIds.has(id));
  if (missingId) throw new NotFoundError('Assignment', missingId);
  return assignments;
}

async function checkExtension(
  context: DecisionContext,
  assignment: SelectedAssignment,
  endDate: string,
): Promise<ExtensionCheck> {
  try {
    const { userId } = await lockExtendableAssignment(context, assignment.id, endDate);
    return {
      ...assignment,
      documentTypes: await listMissingRequiredTypes(context.transaction, userId, endDate),
    };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return {
      ...assignment,
      documentTypes: [],
      errorCode: error.extensions.fieldErrors?.[0]?.code ?? error.code,
    };
  }
}

export async function previewBulkExtension(
  context: DecisionContext,
  { assignmentIds, endDate }: BulkExtensionRequest,
): Promise<{ items: ExtensionCheck[] }> {
  const items: ExtensionCheck[] = [];
  for (const assignment of await listManagedAssignments(context, assignmentIds)) {
    items.push(await checkExtension(context, assignment, endDate));
  }
  return {
    items: items.sort((first, second) =>
      first.user.lastName.localeCompare(second.user.lastName, 'fr'),
    ),
  };
}

export async function extendAssignments(
  context: DecisionContext,
  { assignmentIds, endDate, confirmedAssignmentIds = [] }: BulkExtensionRequest,
): Promise<void> {
  for (const { id } of await listManagedAssignments(context, assignmentIds)) {
    await extendAssignment(context, id, {
      endDate,
      hasConfirmedDocumentWarning: confirmedAssignmentIds.includes(id),
    });
  }
}
