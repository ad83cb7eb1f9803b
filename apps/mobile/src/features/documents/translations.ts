import { DOCUMENT_TYPE_NAMES } from '@relais/contracts';

import { defineTranslations } from '../../i18n/define-translations';

export const documentsTranslations = defineTranslations({
  fr: { types: DOCUMENT_TYPE_NAMES.fr },
  en: { types: DOCUMENT_TYPE_NAMES.en },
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
