import {
  capitalizeText,
  formatDate,
  formatFullName,
  type PayDocument,
  type PersonSummary,
} from '@relais/contracts';

import type { NotificationContent } from '../notifications/notify-user';

type PayDocumentSummary = Pick<PayDocument, 'id' | 'kind' | 'period'>;

const PUBLISHED_TITLES = {
  payslip: { fr: 'Votre bulletin de paie est disponible', en: 'Your pay slip is available' },
  certificate: { fr: 'Votre attestation est disponible', en: 'Your certificate is available' },
};

export function buildPublishedNotification({
  id,
  kind,
  period,
}: PayDocumentSummary): NotificationContent {
  return {
    type: 'pay_document_published',
    category: 'pay',
    path: `/pay-documents/${id}`,
    texts: {
      fr: {
        title: PUBLISHED_TITLES[kind].fr,
        body: capitalizeText(formatDate('fr', period, 'monthYear')),
      },
      en: { title: PUBLISHED_TITLES[kind].en, body: formatDate('en', period, 'monthYear') },
    },
  };
}

export function buildRevokedNotification({
  kind,
  period,
}: PayDocumentSummary): NotificationContent {
  return {
    type: 'pay_document_revoked',
    category: 'pay',
    path: `/pay?tab=${kind}s`,
    texts: {
      fr: {
        title: 'Document de paie retiré',
        body: `Votre agence a retiré un document (${formatDate('fr', period, 'monthYear')}).`,
      },
      en: {
        title: 'Pay document withdrawn',
        body: `Your branch has withdrawn a document (${formatDate('en', period, 'monthYear')}).`,
      },
    },
  };
}

export function buildCertificateRequestNotification(
  person: PersonSummary,
): Required<NotificationContent> {
  return {
    type: 'certificate_requested',
    category: 'pay',
    path: '/staff/pay',
    subjectUserId: person.id,
    texts: {
      fr: {
        title: 'Attestation demandée',
        body: `${formatFullName(person)} attend son attestation de fin de mission.`,
      },
      en: {
        title: 'Certificate requested',
        body: `${formatFullName(person)} is waiting for an end-of-assignment certificate.`,
      },
    },
  };
}
