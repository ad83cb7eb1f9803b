import type { Home } from '@relais/contracts';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiQuery } from '../../api';
import { primeApiQuery } from '../../api/use-api-query';

/** Home's response also lets My file, this week's hours and the assignment open offline, unvisited. */
export function useHomeQuery(): UseQueryResult<Home> {
  const queryClient = useQueryClient();
  const homeQuery = useApiQuery('getHome');
  const { data: home, dataUpdatedAt } = homeQuery;

  useEffect(() => {
    if (!home) return;
    primeApiQuery(
      queryClient,
      ['listDocuments', undefined],
      { items: home.documents, nextCursor: null },
      dataUpdatedAt,
    );
    if (!home.currentWeek) return;
    const { assignment, timesheet } = home.currentWeek;
    primeApiQuery(
      queryClient,
      ['getTimesheet', { query: { weekStart: timesheet.weekStart } }],
      timesheet,
      dataUpdatedAt,
    );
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
