import { createDirectoryFileStorage } from './adapters/directory-file-storage';
import { createGatewayPushSender } from './adapters/gateway-push-sender';
import { createSmtpMailSender } from './adapters/smtp-mail-sender';
import { systemClock } from './adapters/system-clock';
import { loadConfig } from './config';
import type { Environment } from './environment';
import { createServices, type Services } from './services';

export function createProductionServices(environment: Environment): Services {
  return createServices(loadConfig(environment), {
    clock: systemClock,
    mailSender: createSmtpMailSender(environment),
    pushSender: createGatewayPushSender(environment),
    fileStorage: createDirectoryFileStorage(environment),
  });
}
