import { createServer, type Server } from '@relais/server/create-server';
import { migrateDatabase } from '@relais/server/database/migrate-database';
import type { Services } from '@relais/server/services';

import { seedEmptyDatabase } from './demo/seed-empty-database';
import { createDatabaseIfMissing } from './manage-databases';

export async function startDevServer(services: Services): Promise<Server> {
  await createDatabaseIfMissing(services.config.databaseUrl);
  await migrateDatabase(services);
  await seedEmptyDatabase(services);
  return createServer(services);
}
