import { boolean, object, string, type InferType } from 'yup';

import { newPasswordSchema, passwordSchema } from '../auth/schemas';

export const changePasswordSchema = object({
  currentPassword: passwordSchema.required(),
  newPassword: newPasswordSchema.required(),
});
export type ChangePasswordRequest = InferType<typeof changePasswordSchema>;

export const authSessionSummarySchema = object({
  id: string().required(),
  deviceName: string().nullable().defined(),
  /** True for the authSession that sent the request. */
  isCurrent: boolean().required(),
  lastUsedAt: string().required(),
});
export type AuthSessionSummary = InferType<typeof authSessionSummarySchema>;
