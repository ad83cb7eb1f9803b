import type { Home } from '@relais/contracts';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiQuery } from '../../api';
import { primeApiQuery } from '../../api/use-api-query';

/** Home's response also lets My file and the current assignment open offline, unvisited. */
export function useHomeQuery(): UseQueryResult<Home> {
  const queryClient = useQueryClient();
  const homeQuery = useApiQuery('getHome');
  const { data: home, dataUpdatedAt } = homeQuery;

  useEffect(() => {
    if (!home) return;
    primeApiQuery(
      queryClient,
      ['listDocuments', undefined],
      { items: home.documents },
      dataUpdatedAt,
    );
    const assignment = home.currentWeek?.assignment;
    if (assignment)
      primeApiQuery(
        queryClient,
        ['getAssignment', { params: { id: assignment.id } }],
        assignment,
        dataUpdatedAt,
      );
  }, [dataUpdatedAt, home, queryClient]);
  return homeQuery;
}
