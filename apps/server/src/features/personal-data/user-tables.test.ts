import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { testServer } from '../../../test/fixtures';
import { USER_TABLE_RULES } from './user-tables';

it('has a rule for every table that references users', async () => {
  const { rows } =
    await sql`select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`.execute(
      testServer.database,
    );
  const tableNames = rows.map(({ name }) =>
    name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()),
  );

  expect(tableNames).toContain('timeEntries');
  expect(tableNames.filter((name) => !(name in USER_TABLE_RULES))).toEqual([]);
});
