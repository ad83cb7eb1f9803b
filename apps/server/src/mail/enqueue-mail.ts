import type { Localized } from '@relais/contracts';

import type { Config } from '../config';
import type { Transaction } from '../database/create-database';
import { decryptBytes, encryptBytes } from '../encryption';
import { enqueueJob, type Job } from '../jobs/job';
import type { Mail } from '../services';
import { renderMail, type MailContent } from './render-mail';

interface SendMailPayload {
  /** Lets a purge find the user's pending jobs. */
  userId: string;
  /** Base64. A mail can contain a reset code, so the queue stores it encrypted. */
  encryptedMail: string;
}

export const sendMailJob: Job<SendMailPayload> = {
  name: 'send_mail',
  leaseSeconds: 60,
  async runJob({ config, mailSender }, { encryptedMail }) {
    const mailJson = decryptBytes(config.encryptionKey, Buffer.from(encryptedMail, 'base64'));
    await mailSender.sendMail(JSON.parse(mailJson.toString()) as Mail);
  },
};

/** Queues a mail to the user's current address, in the user's locale. A purged user gets none. */
export async function enqueueMail(
  transaction: Transaction,
  config: Config,
  userId: string,
  content: Localized<MailContent>,
): Promise<void> {
  const { email, locale } = await transaction
    .selectFrom('users')
    .select(['email', 'locale'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!email) return;
  const mailJson = Buffer.from(JSON.stringify(renderMail(email, locale, content[locale])));
  const encryptedMail = encryptBytes(config.encryptionKey, mailJson).toString('base64');
  await enqueueJob(transaction, sendMailJob, { userId, encryptedMail });
}
