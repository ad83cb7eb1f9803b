import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import { EMAIL_CODE_LENGTH } from '@relais/contracts';
import { addMinutes } from 'date-fns/addMinutes';

import type { Config } from '../../config';
import type { Transaction } from '../../database/create-database';
import { InvalidFieldError, UnprocessableError, type HttpError } from '../../http/errors';
import { enqueueMail } from '../../mail/enqueue-mail';
import type { Services } from '../../services';
import { EMAIL_CODE_MAILS } from './email-code-mails';
import { lockUser } from './staff-access';
import type { EmailCodePurpose } from './tables';

const MAX_ATTEMPT_COUNT = 5;

/** Proof of access to a mailbox. `userId` is null for an unknown email. */
export type EmailProof = { linkToken: string } | { userId: string | null; code: string };

interface CheckedEmailCode {
  userId: string;
  /** Deletes the code and its link; throws if a concurrent request did so first. */
  consumeCode: (transaction: Transaction) => Promise<void>;
}

/** Keyed, because a six-digit code's plain hash can be reversed by enumeration. */
function hashSecret(config: Config, secret: string): Buffer {
  return createHmac('sha256', config.tokenSecret).update(`email-code:${secret}`).digest();
}

function createProofError(proof: EmailProof): HttpError {
  return 'linkToken' in proof
    ? new UnprocessableError('link_invalid', 'linkToken is unknown, used or expired')
    : new InvalidFieldError(
        { path: 'code', code: 'code_invalid' },
        `code is wrong, used, expired or past ${MAX_ATTEMPT_COUNT} attempts`,
      );
}

/** Emails a new code and link, which replace the previous ones of the same purpose. */
export async function sendEmailCode(
  { config, clock }: Services,
  transaction: Transaction,
  userId: string,
  purpose: EmailCodePurpose,
): Promise<void> {
  const { lifetimeMinutes, pagePath, createContent } = EMAIL_CODE_MAILS[purpose];
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const linkToken = randomBytes(32).toString('base64url');
  const columns = {
    codeHash: hashSecret(config, code),
    linkTokenHash: hashSecret(config, linkToken),
    attemptCount: 0,
    expiresAt: addMinutes(clock.getCurrentTime(), lifetimeMinutes),
  };
  await transaction
    .insertInto('emailCodes')
    .values({ userId, purpose, ...columns })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(columns))
    .execute();
  await enqueueMail(
    transaction,
    config,
    userId,
    createContent(code, `${config.publicUrl}${pagePath}?token=${linkToken}`),
  );
}

/** Counts one attempt, outside any transaction so that a failure keeps the count. */
export async function checkEmailCode(
  { database, config, clock }: Services,
  purpose: EmailCodePurpose,
  proof: EmailProof,
): Promise<CheckedEmailCode> {
  const emailCode = await database
    .updateTable('emailCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where((builder) =>
      'linkToken' in proof
        ? builder('linkTokenHash', '=', hashSecret(config, proof.linkToken))
        : builder('userId', '=', proof.userId),
    )
    .where('purpose', '=', purpose)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.getCurrentTime().toISOString())
    .returningAll()
    .executeTakeFirstOrThrow(() => createProofError(proof));
  if ('code' in proof && !timingSafeEqual(emailCode.codeHash, hashSecret(config, proof.code)))
    throw createProofError(proof);

  return {
    userId: emailCode.userId,
    async consumeCode(transaction) {
      await lockUser(transaction, emailCode.userId);
      await transaction
        .deleteFrom('emailCodes')
        .where('linkTokenHash', '=', emailCode.linkTokenHash)
        .returning('userId')
        .executeTakeFirstOrThrow(() => createProofError(proof));
    },
  };
}
