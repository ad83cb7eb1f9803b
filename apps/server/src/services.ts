import type { DeviceToken, PushData } from '@relais/contracts';
import { pino, type Logger } from 'pino';

import type { Config } from './config';
import { createDatabase, type Database } from './database/create-database';

export interface Clock {
  getCurrentTime(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  sendMail(mail: Mail): Promise<void>;
}

export interface Push extends DeviceToken {
  title: string;
  body: string;
  data: PushData;
}

export type PushResult = 'sent' | 'invalid_token' | 'not_configured';

export interface PushSender {
  /** Throws on a failure that a later attempt may not have. */
  sendPush(push: Push): Promise<PushResult>;
}

/** Stores bytes under generated keys. Callers encrypt the content. */
export interface FileStorage {
  /** Fails if `storageKey` exists. */
  writeFile(storageKey: string, content: Buffer): Promise<void>;
  readFile(storageKey: string): Promise<Buffer>;
  /** Succeeds if `storageKey` does not exist. */
  deleteFile(storageKey: string): Promise<void>;
}

/** The outside effects that an entry point hands in. */
interface Adapters {
  clock: Clock;
  mailSender: MailSender;
  pushSender: PushSender;
  fileStorage: FileStorage;
}

export interface Services extends Adapters {
  config: Config;
  database: Database;
  logger: Logger;
}

export function createServices(config: Config, adapters: Adapters): Services {
  const logger = pino({ level: config.logLevel });
  return { ...adapters, config, logger, database: createDatabase(config, logger) };
}
