import { appendFile } from 'node:fs/promises';

import type { Push, PushResult, PushSender } from '@relais/server/services';

/** Keeps each push in memory, and appends it to `logPath` as a line of JSON. */
export class FakePushSender implements PushSender {
  sentPushes: Push[] = [];
  invalidTokens = new Set<string>();
  isFailing = false;

  constructor(private readonly logPath?: string) {}

  async sendPush(push: Push): Promise<PushResult> {
    if (this.isFailing) throw new Error('FakePushSender has isFailing set');
    if (this.invalidTokens.has(push.token)) return 'invalid_token';
    this.sentPushes.push(push);
    if (this.logPath) await appendFile(this.logPath, `${JSON.stringify(push)}\n`);
    return 'sent';
  }
}
