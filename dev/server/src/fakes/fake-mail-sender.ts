import { appendFile } from 'node:fs/promises';

import type { Mail, MailSender } from '@relais/server/services';

/** Keeps each mail in memory, and appends it to `outboxPath` as a line of JSON. */
export class FakeMailSender implements MailSender {
  sentMails: Mail[] = [];
  isFailing = false;

  constructor(private readonly outboxPath?: string) {}

  async sendMail(mail: Mail): Promise<void> {
    if (this.isFailing) throw new Error('FakeMailSender has isFailing set');
    this.sentMails.push(mail);
    if (this.outboxPath) await appendFile(this.outboxPath, `${JSON.stringify(mail)}\n`);
  }
}
