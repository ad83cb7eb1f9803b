import { createProductionServices } from './create-production-services';
import { createServer, stopOnSignal } from './create-server';
import { assertDatabaseMigrated } from './database/migrate-database';
import { exitWithError } from './operator-error';

async function main(): Promise<void> {
  const services = createProductionServices(process.env);
  await assertDatabaseMigrated(services);
  stopOnSignal(await createServer(services));
}

main().catch(exitWithError);
