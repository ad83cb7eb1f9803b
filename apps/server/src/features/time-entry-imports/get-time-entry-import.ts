import type { PersonSummary, TimeEntryImport } from '@relais/contracts';
import { sql } from 'kysely';

import { fetchPage, mapPage } from '../../database/fetch-page';
import { NotFoundError } from '../../http/errors';
import type { Services } from '../../services';
import { selectPersonSummary } from '../people/select-person-summary';
import { sumPreviewRows } from './preview-rows';

const PAGE_SIZE = 500;

export async function getTimeEntryImport(
  { database }: Services,
  staffId: string,
  id: string,
  cursor?: string,
): Promise<TimeEntryImport> {
  const { status, failure, headers, publishedTotals } = await database
    .selectFrom('timeEntryImports')
    .selectAll()
    .where('id', '=', id)
    .where('staffId', '=', staffId)
    .executeTakeFirstOrThrow(() => new NotFoundError('TimeEntryImport', id));
  const rowQuery = database
    .selectFrom('timeEntryImportRows')
    .selectAll()
    .select(selectPersonSummary<PersonSummary | null>('timeEntryImportRows.userId').as('user'))
    .where('importId', '=', id);
  const page = await fetchPage(rowQuery, {
    cursor,
    sortKeys: [sql`(refusal is null)`, 'line'],
    direction: 'asc',
    pageSize: PAGE_SIZE,
  });

  return {
    id,
    status,
    ...failure,
    ...(publishedTotals ?? (await sumPreviewRows(database, id))),
    ...mapPage(page, ({ line, outcome, user, shift, refusal, cells, exceededLimits }) => ({
      id: String(line),
      line,
      outcome,
      user,
      userId: user?.id,
      exceededLimits,
      ...shift,
      ...(refusal && {
        errorCode: refusal.errorCode,
        column: headers?.[refusal.field],
        value: cells[refusal.field],
      }),
    })),
  };
}
