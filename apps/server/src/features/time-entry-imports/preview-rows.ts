import { sql, type AliasedRawBuilder } from 'kysely';

import { splitIntoBatches } from '../../collections';
import type { Database, Transaction } from '../../database/create-database';
import type { CheckedRow } from './check-worker-rows';
import type { ImportTotals, PreviewRow } from './tables';

/** Inserts the rows, or replaces the outcome of those that exist. */
export async function savePreviewRows(
  transaction: Transaction,
  importId: string,
  rows: (PreviewRow | CheckedRow)[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await transaction
      .insertInto('timeEntryImportRows')
      .values(
        batch.map((row) => ({
          importId,
          line: row.line,
          userId: row.userId,
          outcome: row.outcome,
          exceededLimits: row.exceededLimits,
          cells: JSON.stringify(row.cells),
          shift: row.shift && JSON.stringify(row.shift),
          refusal: row.outcome === 'refusal' ? JSON.stringify(row.refusal) : null,
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(['importId', 'line']).doUpdateSet({
          outcome: sql`excluded.outcome`,
          refusal: sql`excluded.refusal`,
          exceededLimits: sql`excluded.exceeded_limits`,
        }),
      )
      .execute();
  }
}

function selectOutcomeCount<Outcome extends PreviewRow['outcome']>(
  outcome: Outcome,
): AliasedRawBuilder<number, `${Outcome}Count`> {
  return sql<number>`count(*) filter (where outcome = ${outcome})`.as(`${outcome}Count` as const);
}

export function sumPreviewRows(database: Database, importId: string): Promise<ImportTotals> {
  const writtenRowFilter = sql`filter (where outcome in ('creation', 'approval'))`;
  return database
    .selectFrom('timeEntryImportRows')
    .select([
      selectOutcomeCount('creation'),
      selectOutcomeCount('approval'),
      selectOutcomeCount('duplicate'),
      selectOutcomeCount('refusal'),
      sql<number>`count(distinct user_id) ${writtenRowFilter}`.as('workerCount'),
      sql<number>`coalesce(sum((shift->>'workedMinutes')::integer) ${writtenRowFilter}, 0)`.as(
        'workedMinutes',
      ),
    ])
    .where('importId', '=', importId)
    .executeTakeFirstOrThrow();
}
