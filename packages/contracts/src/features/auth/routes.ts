import { object, string } from 'yup';

import { defineRoute, ROLES, WORKER_ROLES } from '../../api/route';
import { LOCALES } from '../../locale';
import { createEnumSchema } from '../../validation/fields';
import {
  authResultSchema,
  correctEmailSchema,
  credentialsSchema,
  requestPasswordResetSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
  totpEnrolmentSchema,
  userSchema,
  verifyEmailSchema,
} from './schemas';

export type AuthErrorCode =
  | 'code_invalid'
  | 'email_already_verified'
  | 'email_taken'
  | 'invalid_credentials'
  | 'link_invalid'
  | 'phone_mismatch'
  | 'phone_required'
  | 'totp_already_enrolled'
  | 'totp_enrolment_required'
  | 'totp_invalid'
  | 'totp_required'
  | 'wrong_password';

export const authRoutes = {
  signUp: defineRoute({
    method: 'POST',
    path: '/v1/auth/sign-up',
    summary: 'Create a candidate account and send its verification email',
    allowedRoles: ['anonymous'],
    topics: [],
    body: signUpSchema,
    response: authResultSchema,
    successStatus: 201,
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/v1/auth/sign-in',
    summary: 'Create an authSession',
    allowedRoles: ['anonymous'],
    topics: [],
    body: signInSchema,
    response: authResultSchema,
  }),
  startTotpEnrolment: defineRoute({
    method: 'POST',
    path: '/v1/auth/totp-enrolment',
    summary: "Create a staff member's TOTP secret; a sign-in with its code confirms it",
    allowedRoles: ['anonymous'],
    topics: [],
    body: credentialsSchema,
    response: totpEnrolmentSchema,
  }),
  acceptInvitation: defineRoute({
    method: 'POST',
    path: '/v1/auth/accept-invitation',
    summary: "Set an invited staff member's first password",
    allowedRoles: ['anonymous'],
    topics: [],
    body: resetPasswordSchema,
  }),
  refreshTokens: defineRoute({
    method: 'POST',
    path: '/v1/auth/refresh',
    summary: 'Rotate the tokens of an authSession',
    allowedRoles: ['anonymous'],
    topics: [],
    body: object({ refreshToken: string().max(2000).required() }),
    response: authResultSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/v1/auth/sign-out',
    summary: 'Revoke the authSession of a refresh token',
    allowedRoles: ['anonymous'],
    topics: [],
    body: object({ refreshToken: string().max(2000).required() }),
  }),
  getMe: defineRoute({
    method: 'GET',
    path: '/v1/me',
    summary: 'Get the signed-in user',
    allowedRoles: ROLES,
    allowsPendingDeletion: true,
    topics: ['account', 'branches'],
    response: userSchema,
  }),
  updateLocale: defineRoute({
    method: 'PUT',
    path: '/v1/me/locale',
    summary: 'Set the language of emails and notifications',
    allowedRoles: ROLES,
    topics: ['account', 'notifications'],
    body: object({ locale: createEnumSchema(LOCALES).required() }),
  }),
  verifyEmail: defineRoute({
    method: 'POST',
    path: '/v1/me/email/verify',
    summary: 'Verify the email address with the emailed code',
    allowedRoles: WORKER_ROLES,
    topics: ['account'],
    body: verifyEmailSchema,
  }),
  resendVerificationEmail: defineRoute({
    method: 'POST',
    path: '/v1/me/email/resend-code',
    summary: 'Send a new verification code and link',
    allowedRoles: WORKER_ROLES,
    topics: [],
  }),
  correctEmail: defineRoute({
    method: 'PUT',
    path: '/v1/me/email',
    summary: 'Replace an unverified email address',
    allowedRoles: WORKER_ROLES,
    topics: ['account'],
    body: correctEmailSchema,
  }),
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/v1/auth/request-password-reset',
    summary: 'Send a reset code and link; the answer is the same for an unknown email',
    allowedRoles: ['anonymous'],
    topics: [],
    body: requestPasswordResetSchema,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/v1/auth/reset-password',
    summary: 'Set a new password and revoke every authSession',
    allowedRoles: ['anonymous'],
    topics: [],
    body: resetPasswordSchema,
  }),
};
