import { brand, type AuthResult, type SignUpRequest } from '@relais/contracts';

import type { Services } from '../../services';
import { assertBranchExists } from '../branches/get-branch';
import { resolvePostcode } from '../communes/get-commune';
import { createAuthSession } from './auth-sessions';
import { sendEmailCode } from './email-codes';
import { rethrowEmailConflict } from './email-conflict';
import { hashPassword } from './passwords';

export async function signUp(services: Services, request: SignUpRequest): Promise<AuthResult> {
  const { database, clock } = services;
  const { email, firstName, lastName, phone, postcode, branchId, locale } = request;
  await assertBranchExists(database, branchId);
  const communeCode = await resolvePostcode(database, postcode);
  const passwordHash = await hashPassword(request.password);
  const currentTime = clock.getCurrentTime();

  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({
        role: 'candidate',
        email,
        passwordHash,
        firstName,
        lastName,
        phone,
        postcode,
        communeCode,
        branchId,
        locale,
        consentedAt: currentTime,
        consentVersion: brand.privacyNoticeVersion,
        createdAt: currentTime,
        lastActiveAt: currentTime,
      })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(rethrowEmailConflict);
    await sendEmailCode(services, transaction, user.id, 'verification');
    return createAuthSession(services, transaction, user.id, request.deviceName);
  });
}
