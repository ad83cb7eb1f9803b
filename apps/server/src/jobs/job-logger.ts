import { Logger as JobLogger } from 'graphile-worker';
import type { Level, Logger } from 'pino';

const PINO_LEVELS: Record<string, Level> = { error: 'error', warning: 'warn' };

/** Forwards graphile-worker's messages without their metadata, which contains job payloads. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => logger[PINO_LEVELS[level] ?? 'debug'](message));
}
