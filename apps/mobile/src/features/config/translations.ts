import { defineTranslations } from '../../i18n/define-translations';

export const configTranslations = defineTranslations({
  fr: {
    updateTitle: 'Une mise à jour vous attend',
    updateMessage:
      'Installez la dernière version de {{brandName}} pour continuer. Vos envois en attente sont conservés.',
    update: 'Mettre à jour',
  },
  en: {
    updateTitle: 'An update is waiting',
    updateMessage:
      'Install the latest version of {{brandName}} to continue. Your unsent items are kept.',
    update: 'Update',
  },
});
