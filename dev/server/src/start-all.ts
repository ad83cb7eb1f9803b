import { exitWithError } from '@relais/server/operator-error';
import { concurrently } from 'concurrently';

import { DATABASE_URL, PREVIEW_PORT } from './dev-environment';
import { createDatabaseIfMissing } from './manage-databases';

const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_PUBLIC_DEV_API_PORT: process.env.PORT ?? '3000',
};

// Reports an unreachable PostgreSQL before the bundlers start.
await createDatabaseIfMissing(DATABASE_URL).catch(exitWithError);

console.log(`Preview        http://localhost:${PREVIEW_PORT} (open it in Chromium)`);
console.log(`Metro          http://localhost:${METRO_PORT} (for a development build on a phone)`);

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx watch --clear-screen=false dev/server/src/main.ts' },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      cwd: 'dev/mobile',
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `expo start --port ${PREVIEW_PORT}`,
      cwd: 'dev/preview',
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'cyan', 'yellow'] },
);
await result.catch(() => process.exit(1));
