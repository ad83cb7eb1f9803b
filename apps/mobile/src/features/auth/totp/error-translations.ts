export const totpErrorMessages = {
  totp_already_enrolled: {
    fr: 'La double authentification est déjà activée. Reconnectez-vous.',
    en: 'Two-step verification is already set up. Sign in again.',
  },
  totp_enrolment_required: {
    fr: 'Activez la double authentification pour vous connecter.',
    en: 'Set up two-step verification to sign in.',
  },
  totp_invalid: {
    fr: 'Ce code est incorrect ou a déjà servi. Saisissez le suivant.',
    en: 'This code is wrong or was already used. Enter the next one.',
  },
  totp_required: {
    fr: 'Saisissez le code de votre application d’authentification.',
    en: 'Enter the code from your authenticator app.',
  },
};
