import { defineTranslations } from '../../i18n/define-translations';

export const pushTranslations = defineTranslations({
  fr: {
    title: 'Notifications',
    channelName: 'Suivi et messages',
    disabledTitle: 'Notifications désactivées',
    enableMessage: 'Activez-les pour ne manquer aucune réponse.',
    settingsMessage: 'Autorisez-les dans les réglages du téléphone.',
    offline: 'Ces réglages demandent une connexion.',
    categories: {
      applications: 'Candidatures',
      offers: 'Alertes d’offres',
      documents: 'Documents',
      assignments: 'Missions et heures',
      pay: 'Paie et acomptes',
      messages: 'Messages',
      account: 'Comptes',
    },
  },
  en: {
    title: 'Notifications',
    channelName: 'Updates and messages',
    disabledTitle: 'Notifications are off',
    enableMessage: 'Turn them on so that you miss no answer.',
    settingsMessage: 'Allow them in your phone’s settings.',
    offline: 'These settings need a connection.',
    categories: {
      applications: 'Applications',
      offers: 'Offer alerts',
      documents: 'Documents',
      assignments: 'Assignments and hours',
      pay: 'Pay and advances',
      messages: 'Messages',
      account: 'Accounts',
    },
  },
});
