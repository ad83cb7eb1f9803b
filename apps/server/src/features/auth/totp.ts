import { brand, type TotpEnrolment } from '@relais/contracts';
import { Secret, TOTP } from 'otpauth';

import type { Transaction } from '../../database/create-database';
import { decryptBytes, encryptBytes } from '../../encryption';
import { ConflictError, ForbiddenError, HttpError, InvalidFieldError } from '../../http/errors';
import type { Services } from '../../services';
import { recordAuditEvent } from '../audit/record-audit-event';
import { limitFailedAttempts } from '../rate-limits/enforce-rate-limits';
import { revokeAllAuthSessions } from './auth-sessions';
import type { VerifiedUser } from './verify-credentials';

const PERIOD_SECONDS = 30;
/** The previous and the next code are accepted too, for clock drift. */
const STEP_WINDOW = 1;

/** Stores a new secret, which the first accepted code confirms. A confirmed one is never replaced. */
export async function startTotpEnrolment(
  { database, config }: Services,
  { id: userId, role, email }: VerifiedUser,
): Promise<TotpEnrolment> {
  if (role !== 'staff')
    throw new ForbiddenError('forbidden', `User has role ${role}; expected staff`);
  const secret = new Secret();
  const encryptedSecret = encryptBytes(config.encryptionKey, secret.bytes);
  await database
    .insertInto('totpCredentials')
    .values({ userId, encryptedSecret })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ encryptedSecret })
        .where('totpCredentials.lastUsedStep', 'is', null),
    )
    .returning('userId')
    .executeTakeFirstOrThrow(
      () =>
        new ConflictError('totp_already_enrolled', `User ${userId} has a confirmed TOTP secret`),
    );
  const totp = new TOTP({ issuer: brand.name, label: email, secret, period: PERIOD_SECONDS });
  return { secret: secret.base32, uri: totp.toString() };
}

function consumeTotpCode(
  { database, config, clock }: Services,
  userId: string,
  totpCode: string,
): Promise<void> {
  const currentTime = clock.getCurrentTime();
  const timeOptions = { period: PERIOD_SECONDS, timestamp: currentTime.getTime() };
  const createCodeError = (): HttpError =>
    new InvalidFieldError(
      { path: 'totpCode', code: 'totp_invalid' },
      'totpCode is wrong, used or expired',
    );

  return database.transaction().execute(async (transaction) => {
    const { encryptedSecret, lastUsedStep } = await transaction
      .selectFrom('totpCredentials')
      .selectAll()
      .where('userId', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow(createCodeError);
    const secret = Secret.fromHex(
      decryptBytes(config.encryptionKey, encryptedSecret).toString('hex'),
    );
    const stepOffset = TOTP.validate({
      ...timeOptions,
      secret,
      token: totpCode,
      window: STEP_WINDOW,
    });
    if (stepOffset === null) throw createCodeError();
    const step = TOTP.counter(timeOptions) + stepOffset;
    if (lastUsedStep !== null && step <= lastUsedStep) throw createCodeError();

    await transaction
      .updateTable('totpCredentials')
      .set({ lastUsedStep: step })
      .where('userId', '=', userId)
      .execute();
    if (lastUsedStep === null) {
      await recordAuditEvent(transaction, {
        actorId: userId,
        action: 'totp.enrolled',
        subjectUserId: userId,
        createdAt: currentTime,
      });
    }
  });
}

/** Throws unless no second factor applies to `user`, or `totpCode` is valid and unused. */
export async function assertSecondFactor(
  services: Services,
  { id, role, hasTotp }: VerifiedUser,
  totpCode: string | undefined,
): Promise<void> {
  const isRequired = hasTotp || (role === 'staff' && services.config.isStaffTotpRequired);
  if (!isRequired) return;
  if (!totpCode) {
    throw new HttpError(
      401,
      hasTotp ? 'totp_required' : 'totp_enrolment_required',
      `totpCode is required for user ${id}`,
    );
  }
  await limitFailedAttempts(services, { failedTotpByUser: id }, () =>
    consumeTotpCode(services, id, totpCode),
  );
}

/** The lost phone may still be signed in, so every authSession is revoked too. */
export async function resetTotp(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('totpCredentials').where('userId', '=', userId).execute();
  await revokeAllAuthSessions(transaction, userId);
}
