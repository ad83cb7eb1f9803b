import {
  MAX_LOW_SAFETY_SCORE,
  type ClientRating,
  type Page,
  type StaffEvaluation,
  type StaffEvaluationsQuery,
} from '@relais/contracts';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';
import type { Tables } from '../../database/tables';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { selectPersonSummary } from '../people/select-person-summary';

function selectEvaluations(
  database: Database,
  staff: AuthenticatedUser,
  clientKey?: string,
): SelectQueryBuilder<Tables, 'evaluations' | 'assignments', object> {
  const query = database
    .selectFrom('evaluations')
    .innerJoin('assignments', 'assignments.id', 'evaluations.assignmentId')
    .where('evaluations.branchId', 'in', staff.staffBranchIds);
  return clientKey ? query.where('clientKey', '=', clientKey) : query;
}

export function listClientRatings(
  { database }: Services,
  staff: AuthenticatedUser,
  { clientKey, cursor }: StaffEvaluationsQuery,
): Promise<Page<ClientRating>> {
  const query = selectEvaluations(database, staff, clientKey)
    .select([
      'clientKey as id',
      sql<string>`mode() within group (order by client_name)`.as('clientName'),
      sql<number>`count(*)`.as('evaluationCount'),
      sql<number>`count(*) filter (where safety <= ${MAX_LOW_SAFETY_SCORE})`.as('lowSafetyCount'),
      sql<number>`avg(overall)::float`.as('overall'),
      sql<number>`avg(workplace)::float`.as('workplace'),
      sql<number>`avg(safety)::float`.as('safety'),
      sql<number>`avg(support)::float`.as('support'),
    ])
    .groupBy('clientKey');
  return fetchPage(query, {
    cursor,
    // A good mean must not hide one low score, so clients that have one sort first.
    sortKeys: [
      sql`(min(safety) > ${MAX_LOW_SAFETY_SCORE})`,
      sql`round(avg(safety), 2)`,
      'clientKey',
    ],
    direction: 'asc',
  });
}

export function listStaffEvaluations(
  { database }: Services,
  staff: AuthenticatedUser,
  { clientKey, cursor }: StaffEvaluationsQuery,
): Promise<Page<StaffEvaluation>> {
  const query = selectEvaluations(database, staff, clientKey)
    .selectAll('evaluations')
    .select(['jobTitle', selectPersonSummary('evaluations.userId').as('user')]);
  return fetchPage(query, {
    cursor,
    sortKeys: [sql`(-safety)`, 'evaluations.createdAt', 'evaluations.id'],
    direction: 'desc',
  });
}
