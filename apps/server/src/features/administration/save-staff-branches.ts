import type { Transaction } from '../../database/create-database';
import { InvalidFieldError } from '../../http/errors';

/** Returns the first of `branchIds`. Throws 422 unless there is one and each is a branch. */
export async function checkBranchIds(
  transaction: Transaction,
  branchIds: string[],
): Promise<string> {
  const branches = await transaction
    .selectFrom('branches')
    .select('id')
    .where('id', 'in', branchIds)
    .execute();
  const [firstBranchId] = branchIds;
  if (!firstBranchId || branches.length < new Set(branchIds).size) {
    throw new InvalidFieldError(
      { path: 'branchIds', code: 'unknown_branch' },
      `branchIds ${branchIds.join(', ')} include an unknown branch`,
    );
  }
  return firstBranchId;
}

export async function saveStaffBranches(
  transaction: Transaction,
  userId: string,
  branchIds: string[],
): Promise<void> {
  await transaction.deleteFrom('staffBranches').where('userId', '=', userId).execute();
  await transaction
    .insertInto('staffBranches')
    .values([...new Set(branchIds)].map((branchId) => ({ userId, branchId })))
    .execute();
}
