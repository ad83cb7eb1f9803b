import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { exportExpoProject } from '../../dev/scripts/export-expo-project';
import { createDevServices, getMailOutboxPath } from '../../dev/server/src/create-dev-services';
import { getDataDirectory } from '../../dev/server/src/dev-environment';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/src/manage-databases';
import { startDevServer } from '../../dev/server/src/start-dev-server';

/** Friday 8 January 2027, 16:20 in Paris. */
const START_TIME = '2027-01-08T15:20:00Z';

/** Serves the exported preview, and the dev API on a temporary demo database. */
export default async function startPreview() {
  const previewDirectory = await exportExpoProject('dev/preview', [
    '--platform',
    'web',
    '--no-minify',
  ]);
  const previewServer = createServer(sirv(previewDirectory, { single: true, maxAge: 3600 })).listen(
    0,
    '127.0.0.1',
  );
  await once(previewServer, 'listening');

  const databaseUrl = await createTemporaryDatabase();
  const services = createDevServices({
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    DEV_CLOCK_START_TIME: START_TIME,
  });
  const apiServer = await startDevServer(services);

  process.env.PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;
  process.env.API_URL = apiServer.url;
  process.env.MAIL_OUTBOX_PATH = getMailOutboxPath(databaseUrl);
  process.env.CLOCK_OFFSET_MS = String(services.clock.getCurrentTime().getTime() - Date.now());

  return async () => {
    previewServer.close();
    await apiServer.stopServer();
    await dropDatabase(databaseUrl);
    await rm(getDataDirectory(databaseUrl), { recursive: true });
  };
}
