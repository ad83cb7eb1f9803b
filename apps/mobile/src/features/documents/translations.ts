import { DOCUMENT_TYPE_NAMES } from '@relais/contracts';

import { defineTranslations } from '../../i18n/define-translations';

export const documentsTranslations = defineTranslations({
  fr: {
    types: DOCUMENT_TYPE_NAMES.fr,
    title: 'Mon dossier',
    cv: 'Mon CV',
    requiredSection: 'Pièces obligatoires',
    optionalSection: 'Selon les missions',
    provided_one: '{{count}} fournie sur {{total}}',
    provided_other: '{{count}} fournies sur {{total}}',
    stillEffective: 'L’ancienne version reste valable',
    addOther: 'Ajouter un autre document',
    privacy: 'Visible uniquement par vous et votre agence',
    complete: {
      title: 'Votre dossier est complet',
      message: 'Nous vous préviendrons avant chaque expiration.',
    },
    states: {
      missing: 'Manquant',
      pending: 'En vérification',
      valid: 'Validé',
      rejected: 'Refusé',
      expired: 'Expiré',
      expiring: 'À renouveler',
    },
    expiry: { valid: 'jusqu’en {{date}}', expiring: 'd’ici le {{date}}', expired: 'le {{date}}' },
    rejectReasons: {
      blurred: 'Photo floue',
      incomplete: 'Incomplet',
      outdated: 'Trop ancien',
      name_mismatch: 'Nom différent',
      other: 'Autre',
    },
    banner: {
      expired: { title: 'Une pièce a expiré', message: '{{name}} : envoyez un document à jour.' },
      rejected: { title: 'Une pièce a été refusée', message: '{{name}} : consultez le motif.' },
      expiring: { title: '{{name}} à renouveler', message: 'Valable jusqu’au {{date}}.' },
      missing: {
        title: 'Complétez votre dossier',
        message_one: 'Il manque une pièce : {{name}}.',
        message_other: 'Il manque {{count}} pièces obligatoires.',
      },
    },
    detail: {
      missing: 'Photographiez ou importez cette pièce. Votre agence la vérifiera.',
      pending:
        'Votre agence a bien reçu cette pièce. Vous recevrez une notification dès sa vérification.',
      valid: 'Votre agence a validé cette pièce. Vous pouvez la remplacer à tout moment.',
      rejected: 'Votre agence n’a pas pu valider cette pièce. Envoyez-en une nouvelle.',
      expired: 'Cette pièce n’est plus valable. Envoyez un document à jour.',
      expiring: 'Cette pièce expire bientôt. Envoyez la nouvelle dès que vous l’avez.',
      rejectReason: 'Motif : {{reason}}',
      latestVersion: 'Votre dernier envoi',
      effectiveVersion: 'Version précédente, toujours valable',
      uploadedAt: 'Date d’envoi',
      expiresAt: 'Date d’expiration',
      accepted: 'Documents acceptés',
      takePhoto: 'Prendre en photo',
      replace: 'Remplacer par une photo',
    },
    form: {
      label: 'Nom du document',
      labelPlaceholder: 'CACES, diplôme…',
      expiresAt: 'Date d’expiration (facultatif)',
      pastExpiry: 'Cette date est passée : la pièce sera considérée comme expirée.',
    },
  },
  en: {
    types: DOCUMENT_TYPE_NAMES.en,
    title: 'My file',
    cv: 'My CV',
    requiredSection: 'Required documents',
    optionalSection: 'For some assignments',
    provided_one: '{{count}} of {{total}} provided',
    provided_other: '{{count}} of {{total}} provided',
    stillEffective: 'The previous version is still valid',
    addOther: 'Add another document',
    privacy: 'Visible only to you and your branch',
    complete: {
      title: 'Your file is complete',
      message: 'We will tell you before anything expires.',
    },
    states: {
      missing: 'Missing',
      pending: 'Pending',
      valid: 'Valid',
      rejected: 'Rejected',
      expired: 'Expired',
      expiring: 'To renew',
    },
    expiry: { valid: 'until {{date}}', expiring: 'by {{date}}', expired: 'on {{date}}' },
    rejectReasons: {
      blurred: 'Blurred',
      incomplete: 'Incomplete',
      outdated: 'Too old',
      name_mismatch: 'Different name',
      other: 'Other',
    },
    banner: {
      expired: { title: 'A document has expired', message: '{{name}}: send an up-to-date one.' },
      rejected: { title: 'A document was rejected', message: '{{name}}: see the reason.' },
      expiring: { title: '{{name}} to renew', message: 'Valid until {{date}}.' },
      missing: {
        title: 'Complete your file',
        message_one: 'One document is missing: {{name}}.',
        message_other: '{{count}} required documents are missing.',
      },
    },
    detail: {
      missing: 'Photograph this document or import it. Your branch will check it.',
      pending: 'Your branch has received this document. You will be notified once it is checked.',
      valid: 'Your branch approved this document. You can replace it at any time.',
      rejected: 'Your branch could not approve this document. Send a new one.',
      expired: 'This document is no longer valid. Send an up-to-date one.',
      expiring: 'This document expires soon. Send the new one as soon as you have it.',
      rejectReason: 'Reason: {{reason}}',
      latestVersion: 'What you last sent',
      effectiveVersion: 'Previous version, still valid',
      uploadedAt: 'Date sent',
      expiresAt: 'Expiry date',
      accepted: 'Accepted documents',
      takePhoto: 'Take a photo',
      replace: 'Replace with a photo',
    },
    form: {
      label: 'Document name',
      labelPlaceholder: 'CACES, diploma…',
      expiresAt: 'Expiry date (optional)',
      pastExpiry: 'This date has passed: the document will count as expired.',
    },
  },
});

export const documentsErrorMessages = {
  document_already_reviewed: {
    fr: 'Cette pièce vient d’être traitée par un autre membre de l’équipe.',
    en: 'Another team member has just reviewed this document.',
  },
  document_not_expiring: {
    fr: 'Cette pièce n’est plus à renouveler.',
    en: 'This document no longer needs renewing.',
  },
  document_superseded: {
    fr: 'Une version plus récente vient d’arriver. Retrouvez-la dans la liste à vérifier.',
    en: 'A newer version has just arrived. Find it in the list to review.',
  },
  reject_reason_required: {
    fr: 'Choisissez le motif du refus.',
    en: 'Choose the reason for rejecting.',
  },
};
