import type { BranchFields } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { isConstraintViolation } from '../../database/database-errors';
import { InvalidFieldError } from '../../http/errors';
import { getCommune } from '../communes/get-commune';

/** Creates the branch, or replaces its fields. */
export async function saveBranch(
  database: Database,
  branchId: string,
  fields: BranchFields,
): Promise<void> {
  await getCommune(database, fields.communeCode);
  const columns = { ...fields, openingHours: JSON.stringify(fields.openingHours) };
  try {
    await database
      .insertInto('branches')
      .values({ id: branchId, ...columns })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute();
  } catch (error) {
    if (!isConstraintViolation(error, 'branches_name_key')) throw error;
    throw new InvalidFieldError(
      { path: 'name', code: 'branch_name_taken' },
      `A branch named "${fields.name}" exists`,
    );
  }
}
