import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { instantSchema } from '@relais/contracts';
import { createDirectoryFileStorage } from '@relais/server/adapters/directory-file-storage';
import { systemClock } from '@relais/server/adapters/system-clock';
import { loadConfig } from '@relais/server/config';
import type { Environment } from '@relais/server/environment';
import { OperatorError } from '@relais/server/operator-error';
import { createServices, type Clock, type Services } from '@relais/server/services';

import { DEV_ENVIRONMENT, getDataDirectory } from './dev-environment';
import { FakeMailSender } from './fakes/fake-mail-sender';
import { FakePushSender } from './fakes/fake-push-sender';

export function getMailOutboxPath(databaseUrl: string): string {
  return path.join(getDataDirectory(databaseUrl), 'mail-outbox.jsonl');
}

function createDevClock(startTime: string | undefined): Clock {
  if (!startTime) return systemClock;
  if (!instantSchema.isValidSync(startTime)) {
    throw new OperatorError(
      'DEV_CLOCK_START_TIME must be an ISO instant, such as 2027-01-08T15:20:00Z',
    );
  }
  const offsetMs = Date.parse(startTime) - Date.now();
  return { getCurrentTime: () => new Date(Date.now() + offsetMs) };
}

export function createDevServices(environment: Environment): Services {
  const config = loadConfig({ ...DEV_ENVIRONMENT, ...environment });
  const dataDirectory = getDataDirectory(config.databaseUrl);
  mkdirSync(dataDirectory, { recursive: true });
  return createServices(config, {
    clock: createDevClock(environment.DEV_CLOCK_START_TIME),
    mailSender: new FakeMailSender(getMailOutboxPath(config.databaseUrl)),
    pushSender: new FakePushSender(path.join(dataDirectory, 'push-log.jsonl')),
    fileStorage: createDirectoryFileStorage({
      FILE_STORAGE_DIRECTORY: path.join(dataDirectory, 'files'),
      ...environment,
    }),
  });
}
