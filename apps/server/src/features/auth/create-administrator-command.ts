import { randomBytes, randomInt } from 'node:crypto';

import {
  createTextSchema,
  emailSchema,
  newPasswordSchema,
  personNameSchema,
} from '@relais/contracts';
import { object } from 'yup';

import type { CommandDefinition } from '../../commands/command';
import type { Database } from '../../database/create-database';
import { validateInput } from '../../http/validate-input';
import { OperatorError } from '../../operator-error';
import { recordAuditEvent } from '../audit/record-audit-event';
import { rethrowEmailConflict } from './email-conflict';
import { hashPassword } from './passwords';

const optionsSchema = object({
  email: emailSchema.required(),
  firstName: personNameSchema.required(),
  lastName: personNameSchema.required(),
  branch: createTextSchema(80),
  password: newPasswordSchema,
});

async function resolveBranchId(database: Database, nameOrId: string | undefined): Promise<string> {
  const branches = await database
    .selectFrom('branches')
    .select(['id', 'name'])
    .orderBy('name')
    .execute();
  if (branches.length === 0) throw new OperatorError('No branch exists; run create-branch first');
  const [branch, ...otherMatches] = branches.filter(
    ({ id, name }) => !nameOrId || id === nameOrId || name.toLowerCase() === nameOrId.toLowerCase(),
  );
  if (!branch || otherMatches.length > 0) {
    throw new OperatorError(
      `--branch must be one of: ${branches.map(({ name }) => name).join(', ')}`,
    );
  }
  return branch.id;
}

export const createAdministratorCommand: CommandDefinition = {
  name: 'create-administrator',
  description: 'create a staff member who manages branches and staff',
  configureCommand: (command) =>
    command
      .requiredOption('--email <address>')
      .requiredOption('--first-name <name>')
      .requiredOption('--last-name <name>')
      .option('--branch <name or id>', 'optional when only one branch exists')
      .option('--password <password>', 'generated and printed when omitted'),
  async runCommand({ services: { database, clock }, options, printLine }) {
    const { branch, password: chosenPassword, ...identity } = validateInput(optionsSchema, options);
    const branchId = await resolveBranchId(database, branch);
    const password = chosenPassword ?? `${randomBytes(12).toString('base64url')}${randomInt(10)}`;
    const passwordHash = await hashPassword(password);
    const createdAt = clock.getCurrentTime();

    await database.transaction().execute(async (transaction) => {
      const { id: userId } = await transaction
        .insertInto('users')
        .values({
          ...identity,
          role: 'staff',
          isAdministrator: true,
          passwordHash,
          branchId,
          locale: 'fr',
          createdAt,
          emailVerifiedAt: createdAt,
          lastActiveAt: createdAt,
        })
        .returning('id')
        .executeTakeFirstOrThrow()
        .catch(rethrowEmailConflict);
      await transaction.insertInto('staffBranches').values({ userId, branchId }).execute();
      await recordAuditEvent(transaction, {
        actorId: null,
        action: 'administrator.created',
        subjectUserId: userId,
        createdAt,
      });
    });
    printLine(`Created administrator ${identity.email}`);
    if (!chosenPassword) printLine(`Password: ${password}`);
  },
};
