import type { Assignment } from '@relais/contracts';

import { useApiListQuery, useApiQuery } from '../../api';
import type { QueryState } from '../../design-system';

/** The list holds every detail, so an assignment that was never opened is still available offline. */
export function useAssignment(id: string): QueryState<Assignment> {
  const assignmentQuery = useApiQuery('getAssignment', { params: { id } });
  const { data: page, dataUpdatedAt } = useApiListQuery('listAssignments', { query: {} });
  if (assignmentQuery.data) return assignmentQuery;
  const { error, refetch } = assignmentQuery;
  return { error, refetch, dataUpdatedAt, data: page?.items.find((item) => item.id === id) };
}
