import { runCli } from '@relais/server/commands/run-cli';
import { exitWithError } from '@relais/server/operator-error';

import { createDevServices } from './create-dev-services';
import { DATABASE_URL } from './dev-environment';
import { createDatabaseIfMissing } from './manage-databases';

async function main(): Promise<void> {
  await createDatabaseIfMissing(DATABASE_URL);
  await runCli(() => createDevServices(process.env), process.argv.slice(2));
}

main().catch(exitWithError);
