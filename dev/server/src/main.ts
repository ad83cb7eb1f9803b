import { stopOnSignal } from '@relais/server/create-server';
import { exitWithError } from '@relais/server/operator-error';

import { DEMO_EMAILS, DEMO_PASSWORD } from '../../demo-accounts';
import { createDevServices, getMailOutboxPath } from './create-dev-services';
import { startDevServer } from './start-dev-server';

async function main(): Promise<void> {
  const services = createDevServices(process.env);
  stopOnSignal(await startDevServer(services));
  const { publicUrl, databaseUrl } = services.config;
  console.log(`API            ${publicUrl} (OpenAPI at /v1/openapi.json)`);
  console.log(`Mail outbox    ${getMailOutboxPath(databaseUrl)}`);
  console.log(`Demo accounts  ${Object.values(DEMO_EMAILS).join(', ')}`);
  console.log(`Password       ${DEMO_PASSWORD}`);
}

main().catch(exitWithError);
