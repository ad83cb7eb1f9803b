import { createDirectoryFileStorage } from './adapters/directory-file-storage';
import { createGatewayPushSender } from './adapters/gateway-push-sender';
import { createS3FileStorage } from './adapters/s3-file-storage';
import { createSmtpMailSender } from './adapters/smtp-mail-sender';
import { systemClock } from './adapters/system-clock';
import { assertStrongSecrets } from './assert-strong-secrets';
import { loadConfig } from './config';
import type { Environment } from './environment';
import { createServices, type Services } from './services';

export function createProductionServices(environment: Environment): Services {
  const config = loadConfig(environment);
  assertStrongSecrets(config);
  return createServices(config, {
    clock: systemClock,
    mailSender: createSmtpMailSender(environment),
    pushSender: createGatewayPushSender(environment),
    fileStorage: environment.S3_BUCKET_URL
      ? createS3FileStorage(environment)
      : createDirectoryFileStorage(environment),
  });
}
