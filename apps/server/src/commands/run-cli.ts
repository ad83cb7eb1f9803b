import { Command } from 'commander';

import { assertDatabaseMigrated, migrateDatabase } from '../database/migrate-database';
import { features } from '../features';
import { HttpError } from '../http/errors';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import type { CommandDefinition } from './command';

const migrateCommand: CommandDefinition = {
  name: 'migrate',
  description: 'apply the pending database migrations',
  async runCommand({ services, printLine }) {
    const migrationNames = await migrateDatabase(services);
    printLine(`Migrations applied: ${migrationNames.join(', ') || 'none'}`);
  },
};

/** `createServices` is deferred so that `--help` works without a configuration. */
export async function runCli(
  createServices: () => Services,
  args: string[],
  printLine: (line: string) => void = console.log,
): Promise<void> {
  const program = new Command('npm run cli --');
  for (const definition of [migrateCommand, ...features.flatMap(({ commands = [] }) => commands)]) {
    const command = program.command(definition.name).description(definition.description);
    definition.configureCommand?.(command);
    command.action(async () => {
      const services = createServices();
      try {
        if (definition !== migrateCommand) await assertDatabaseMigrated(services);
        await definition.runCommand({
          services,
          args: command.args,
          options: command.opts(),
          printLine,
        });
      } catch (error) {
        throw error instanceof HttpError ? new OperatorError(error.message) : error;
      } finally {
        await services.database.destroy();
      }
    });
  }
  await program.parseAsync(args, { from: 'user' });
}
