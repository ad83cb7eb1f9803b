import { array, boolean, object, string, type InferType } from 'yup';

import { ROLES } from '../../api/route';
import { LOCALES } from '../../locale';
import {
  createEnumSchema,
  createTextSchema,
  emailSchema,
  phoneSchema,
  postcodeSchema,
  uuidSchema,
} from '../../validation/fields';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const personNameSchema = createTextSchema(80);

/** A password that the user already has. */
export const passwordSchema = string().max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = passwordSchema
  .min(MIN_PASSWORD_LENGTH)
  .matches(/\d/, 'digit_required');

/** A person as staff lists show them. */
export const personSummarySchema = object({
  id: string().required(),
  firstName: string().required(),
  lastName: string().required(),
});
export type PersonSummary = InferType<typeof personSummarySchema>;

export const userSchema = personSummarySchema.shape({
  role: createEnumSchema(ROLES).required(),
  isAdministrator: boolean().required(),
  email: string().required(),
  isEmailVerified: boolean().required(),
  phone: string().nullable().defined(),
  postcode: string().nullable().defined(),
  locale: createEnumSchema(LOCALES).required(),
  branchId: string().required(),
  branchName: string().required(),
  /** The branches where a staff member works; empty for other roles. */
  staffBranches: array(object({ id: string().required(), name: string().required() })).required(),
  createdAt: string().required(),
  deletionRequestedAt: string().nullable().defined(),
  deletionDueDate: string().nullable().defined(),
});
export type User = InferType<typeof userSchema>;

export const authResultSchema = object({
  accessToken: string().required(),
  refreshToken: string().required(),
  user: userSchema,
});
export type AuthResult = InferType<typeof authResultSchema>;

const deviceNameSchema = createTextSchema(200);

export const signUpSchema = object({
  firstName: personNameSchema.required(),
  lastName: personNameSchema.required(),
  email: emailSchema.required(),
  password: newPasswordSchema.required(),
  phone: phoneSchema.required(),
  postcode: postcodeSchema.required(),
  branchId: uuidSchema.required(),
  hasConsented: boolean().required('consent_required').test('consent', 'consent_required', Boolean),
  locale: createEnumSchema(LOCALES).required(),
  deviceName: deviceNameSchema,
});
export type SignUpRequest = InferType<typeof signUpSchema>;

export const EMAIL_CODE_LENGTH = 6;

/** A six-digit code; spaces copied with it are ignored. */
const oneTimeCodeSchema = string()
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/\s/g, '') : value))
  .matches(/^\d{6}$/, 'invalid_code_format');

export const credentialsSchema = object({
  email: emailSchema.required(),
  password: passwordSchema.required(),
});
export type Credentials = InferType<typeof credentialsSchema>;

export const signInSchema = credentialsSchema.shape({
  /** Required after the error `totp_required` or `totp_enrolment_required`. */
  totpCode: oneTimeCodeSchema,
  deviceName: deviceNameSchema,
});
export type SignInRequest = InferType<typeof signInSchema>;

export const totpFormSchema = object({ totpCode: oneTimeCodeSchema.required() });

export const totpEnrolmentSchema = object({
  /** Base32. */
  secret: string().required(),
  /** The `otpauth://` URI that authenticator apps read. */
  uri: string().required(),
});
export type TotpEnrolment = InferType<typeof totpEnrolmentSchema>;

export const verifyEmailSchema = object({ code: oneTimeCodeSchema.required() });

export const correctEmailSchema = object({
  email: emailSchema.required(),
  password: passwordSchema.required(),
});
export type CorrectEmailRequest = InferType<typeof correctEmailSchema>;

export const requestPasswordResetSchema = object({ email: emailSchema.required() });

const linkTokenSchema = createTextSchema(100);

/** Proves access to the mailbox with `linkToken`, or with `email` and `code`. */
export const resetPasswordSchema = object({
  linkToken: linkTokenSchema,
  email: emailSchema.when('linkToken', ([linkToken], schema) =>
    linkToken ? schema : schema.required(),
  ),
  code: oneTimeCodeSchema.when('linkToken', ([linkToken], schema) =>
    linkToken ? schema : schema.required(),
  ),
  /** Required by the server when the account's email is unverified. */
  phone: phoneSchema,
  password: newPasswordSchema.required(),
});
export type ResetPasswordRequest = InferType<typeof resetPasswordSchema>;
