import {
  brand,
  DELETION_DELAY_DAYS,
  formatDate,
  MAX_INACTIVITY_YEARS,
  type Localized,
} from '@relais/contracts';

import type { MailContent } from '../../mail/render-mail';
import type { NotificationContent } from '../notifications/notify-user';

export const DELETION_NOTIFICATION_TYPE = 'deletion_requested';

export function buildDeletionNotification(
  userId: string,
  fullName: string,
): Required<NotificationContent> {
  return {
    type: DELETION_NOTIFICATION_TYPE,
    category: 'account',
    path: `/staff/deletion-requests/${userId}`,
    subjectUserId: userId,
    texts: {
      fr: {
        title: 'Demande de suppression',
        body: `${fullName} demande l’effacement de ses données.`,
      },
      en: { title: 'Deletion request', body: `${fullName} asks for their data to be erased.` },
    },
  };
}

export function buildDeletionMail(dueDate: string): Localized<MailContent> {
  return {
    fr: {
      subject: `Suppression de votre compte ${brand.name}`,
      heading: 'Votre demande est enregistrée',
      paragraphs: [
        `Vos données seront effacées au plus tard le ${formatDate('fr', dueDate, 'dateLong')}. Vos éventuels documents de paie seront conservés, comme la loi l’exige.`,
      ],
      footnote:
        'Tant que vos données ne sont pas effacées, vous pouvez annuler en vous connectant à l’application.',
    },
    en: {
      subject: `Deletion of your ${brand.name} account`,
      heading: 'We have received your request',
      paragraphs: [
        `Your data will be erased by ${formatDate('en', dueDate, 'dateLong')}. Any pay documents will be kept, as the law requires.`,
      ],
      footnote: 'Until your data is erased, you can cancel by signing in to the app.',
    },
  };
}

export const INACTIVITY_MAIL: Localized<MailContent> = {
  fr: {
    subject: `Votre compte ${brand.name} va être supprimé`,
    heading: 'Souhaitez-vous garder votre compte ?',
    paragraphs: [
      `Vous n’avez pas utilisé ${brand.name} depuis ${MAX_INACTIVITY_YEARS} ans. Votre compte, votre CV et vos pièces seront effacés dans ${DELETION_DELAY_DAYS} jours.`,
      'Pour les garder, il suffit de vous connecter à l’application.',
    ],
    footnote: 'Si vous n’en avez plus besoin, vous n’avez rien à faire.',
  },
  en: {
    subject: `Your ${brand.name} account will be deleted`,
    heading: 'Do you want to keep your account?',
    paragraphs: [
      `You have not used ${brand.name} for ${MAX_INACTIVITY_YEARS} years. Your account, CV and documents will be erased in ${DELETION_DELAY_DAYS} days.`,
      'To keep them, just sign in to the app.',
    ],
    footnote: 'If you no longer need them, there is nothing to do.',
  },
};
