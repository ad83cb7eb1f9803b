import {
  DOCUMENT_TYPE_NAMES,
  formatDate,
  getDocumentPath,
  type Localized,
} from '@relais/contracts';

import type { MailContent } from '../../mail/render-mail';
import type { NotificationContent } from '../notifications/notify-user';
import type { DocumentKey } from './document-versions';

export const BANK_DOCUMENT_REPLACED_MAIL: Localized<MailContent> = {
  fr: {
    subject: 'Un nouveau RIB a été ajouté à votre dossier',
    heading: 'Nouveau RIB reçu',
    paragraphs: [
      'Un nouveau RIB vient d’être envoyé depuis votre compte. Votre agence va le vérifier.',
      'Ce n’était pas vous ? Appelez votre agence sans attendre et changez votre mot de passe.',
    ],
  },
  en: {
    subject: 'New bank details were added to your file',
    heading: 'New bank details received',
    paragraphs: [
      'New bank details were just sent from your account. Your branch will check them.',
      'Not you? Call your branch straight away and change your password.',
    ],
  },
};

/** The body names the type, never the label, which the worker typed. */
function buildNotification(
  { type, label }: DocumentKey,
  notificationType: string,
  { fr, en }: Localized<{ title: string; detail: string }>,
): NotificationContent {
  return {
    type: notificationType,
    category: 'documents',
    path: getDocumentPath({ type, label }),
    texts: {
      fr: { title: fr.title, body: `${DOCUMENT_TYPE_NAMES.fr[type]} : ${fr.detail}` },
      en: { title: en.title, body: `${DOCUMENT_TYPE_NAMES.en[type]}: ${en.detail}` },
    },
  };
}

export function buildApprovalNotification(document: DocumentKey): NotificationContent {
  return buildNotification(document, 'document_approved', {
    fr: { title: 'Pièce validée', detail: 'votre agence a validé votre envoi.' },
    en: { title: 'Document approved', detail: 'your branch approved what you sent.' },
  });
}

export function buildRejectionNotification(document: DocumentKey): NotificationContent {
  return buildNotification(document, 'document_rejected', {
    fr: { title: 'Pièce refusée', detail: 'consultez le motif et renvoyez le document.' },
    en: { title: 'Document rejected', detail: 'see the reason and send it again.' },
  });
}

export function buildExpiryNotification(
  document: DocumentKey,
  expiresAt: string,
  today: string,
): NotificationContent {
  if (expiresAt < today) {
    return buildNotification(document, 'document_expired', {
      fr: { title: 'Pièce expirée', detail: 'envoyez un document à jour.' },
      en: { title: 'Document expired', detail: 'send an up-to-date one.' },
    });
  }
  return buildNotification(document, 'document_expiring', {
    fr: {
      title: 'Pièce à renouveler',
      detail: `valable jusqu’au ${formatDate('fr', expiresAt, 'dateLong')}.`,
    },
    en: {
      title: 'Document to renew',
      detail: `valid until ${formatDate('en', expiresAt, 'dateLong')}.`,
    },
  });
}
