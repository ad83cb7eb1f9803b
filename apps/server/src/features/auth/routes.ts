import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { sendMailJob } from '../../mail/enqueue-mail';
import { enforceRateLimits } from '../rate-limits/enforce-rate-limits';
import { correctEmail } from './correct-email';
import { createAdministratorCommand } from './create-administrator-command';
import { deleteExpiredCredentialsJob } from './delete-expired-credentials';
import { getUser } from './get-user';
import { refreshTokens } from './refresh-tokens';
import { registerLinkPages } from './register-link-pages';
import { requestPasswordReset } from './request-password-reset';
import { resendVerificationEmail } from './resend-verification-email';
import { resetPassword } from './reset-password';
import { resetTotpCommand } from './reset-totp-command';
import { signIn } from './sign-in';
import { signOut } from './sign-out';
import { signUp } from './sign-up';
import { startTotpEnrolment } from './totp';
import { updateLocale } from './update-locale';
import { verifyCredentials } from './verify-credentials';
import { verifyEmail } from './verify-email';

export const authFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.signUp, async ({ services, body, request }) => {
      await enforceRateLimits(services, { signUpByIp: request.ip });
      return signUp(services, body);
    }),
    implementRoute(apiRoutes.signIn, ({ services, body, request }) =>
      signIn(services, body, request.ip),
    ),
    implementRoute(apiRoutes.startTotpEnrolment, async ({ services, body, request }) =>
      startTotpEnrolment(services, await verifyCredentials(services, body, request.ip)),
    ),
    implementRoute(apiRoutes.acceptInvitation, async ({ services, body, request }) => {
      await enforceRateLimits(services, { codeAttemptByIp: request.ip });
      await resetPassword(services, 'invitation', body);
    }),
    implementRoute(apiRoutes.refreshTokens, ({ services, body }) =>
      refreshTokens(services, body.refreshToken),
    ),
    implementRoute(apiRoutes.signOut, ({ services, body }) => signOut(services, body.refreshToken)),
    implementRoute(apiRoutes.getMe, ({ services, user }) => getUser(services.database, user.id)),
    implementRoute(apiRoutes.updateLocale, ({ services, user, body }) =>
      updateLocale(services, user.id, body.locale),
    ),
    implementRoute(apiRoutes.verifyEmail, ({ services, user, body }) =>
      verifyEmail(services, { userId: user.id, code: body.code }),
    ),
    implementRoute(apiRoutes.resendVerificationEmail, ({ services, user }) =>
      resendVerificationEmail(services, user.id),
    ),
    implementRoute(apiRoutes.correctEmail, ({ services, user, body }) =>
      correctEmail(services, user.id, body),
    ),
    implementRoute(apiRoutes.requestPasswordReset, async ({ services, body, request }) => {
      await enforceRateLimits(services, {
        codeRequestByAccount: body.email,
        codeRequestByIp: request.ip,
      });
      await requestPasswordReset(services, body.email);
    }),
    implementRoute(apiRoutes.resetPassword, async ({ services, body, request }) => {
      await enforceRateLimits(services, { codeAttemptByIp: request.ip });
      await resetPassword(services, 'password_reset', body);
    }),
  ],
  jobs: [sendMailJob, deleteExpiredCredentialsJob],
  commands: [createAdministratorCommand, resetTotpCommand],
  registerEndpoints: registerLinkPages,
};
