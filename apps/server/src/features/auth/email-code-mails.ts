import { brand, type Localized } from '@relais/contracts';

import type { MailContent } from '../../mail/render-mail';
import type { EmailCodePurpose } from './tables';

interface EmailCodeMail {
  lifetimeMinutes: number;
  /** The server page that the link opens. */
  pagePath: string;
  // No name is included: the address may be a stranger's.
  createContent: (code: string, url: string) => Localized<MailContent>;
}

export const EMAIL_CODE_MAILS: Record<EmailCodePurpose, EmailCodeMail> = {
  verification: {
    lifetimeMinutes: 24 * 60,
    pagePath: '/verify-email',
    createContent: (code, url) => ({
      fr: {
        subject: `Confirmez votre adresse e-mail ${brand.name}`,
        heading: `Bienvenue chez ${brand.name}`,
        paragraphs: ['Pour confirmer votre adresse e-mail, saisissez ce code dans l’application :'],
        code,
        action: { label: 'Confirmer mon adresse', url },
        footnote:
          'Le code et le lien sont valables 24 heures. Si vous n’avez pas créé de compte, ignorez ce message.',
      },
      en: {
        subject: `Confirm your ${brand.name} email address`,
        heading: `Welcome to ${brand.name}`,
        paragraphs: ['To confirm your email address, enter this code in the app:'],
        code,
        action: { label: 'Confirm my address', url },
        footnote:
          'The code and the link are valid for 24 hours. If you did not create an account, ignore this message.',
      },
    }),
  },
  password_reset: {
    lifetimeMinutes: 30,
    pagePath: '/reset-password',
    createContent: (code, url) => ({
      fr: {
        subject: `Votre nouveau mot de passe ${brand.name}`,
        heading: 'Mot de passe oublié ?',
        paragraphs: ['Pour en choisir un nouveau, saisissez ce code dans l’application :'],
        code,
        action: { label: 'Choisir un mot de passe', url },
        footnote:
          'Le code et le lien sont valables 30 minutes. Si vous n’avez rien demandé, ignorez ce message : votre mot de passe reste le même.',
      },
      en: {
        subject: `Your new ${brand.name} password`,
        heading: 'Forgot your password?',
        paragraphs: ['To choose a new one, enter this code in the app:'],
        code,
        action: { label: 'Choose a password', url },
        footnote:
          'The code and the link are valid for 30 minutes. If you did not ask for this, ignore this message: your password stays the same.',
      },
    }),
  },
  invitation: {
    lifetimeMinutes: 7 * 24 * 60,
    pagePath: '/accept-invitation',
    createContent: (code, url) => ({
      fr: {
        subject: `Votre accès à l’espace agence ${brand.name}`,
        heading: `Bienvenue dans l’équipe ${brand.name}`,
        paragraphs: [
          'Votre accès est prêt. Sur l’écran de connexion de l’application, touchez « J’ai reçu une invitation », puis saisissez ce code :',
        ],
        code,
        action: { label: 'Choisir un mot de passe', url },
        footnote: 'Le code et le lien sont valables 7 jours et ne servent qu’une fois.',
      },
      en: {
        subject: `Your access to the ${brand.name} staff area`,
        heading: `Welcome to the ${brand.name} team`,
        paragraphs: [
          'Your access is ready. On the app’s sign-in screen, tap “I have an invitation”, then enter this code:',
        ],
        code,
        action: { label: 'Choose a password', url },
        footnote: 'The code and the link are valid for 7 days and work once.',
      },
    }),
  },
};
