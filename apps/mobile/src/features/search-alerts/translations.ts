import { defineTranslations } from '../../i18n/define-translations';

export const searchAlertsTranslations = defineTranslations({
  fr: {
    title: 'Mon alerte',
    allOffers: 'Tous les métiers',
    seeOffers: 'Voir les offres',
    createShort: 'M’alerter',
    create: 'Créer une alerte',
    createMessage:
      'Nous vous prévenons des nouvelles offres de cette recherche, une fois par jour au plus.',
    positionHint: 'L’alerte retient la ville la plus proche, pas votre position.',
    createConfirm: 'Activer l’alerte',
    created: 'Alerte activée. Retrouvez-la dans « Favoris et alertes ».',
    usage:
      'Alertes actives : {{alertCount}} sur {{limit}}. Chacune vous prévient une fois par jour au plus.',
    deleteLabel: 'Supprimer l’alerte « {{name}} »',
    deleteTitle: 'Supprimer cette alerte ?',
    deleteMessage: 'Vous ne recevrez plus de notification pour cette recherche.',
    deleteConfirm: 'Supprimer l’alerte',
    emptyTitle: 'Ne manquez aucune offre',
    emptyMessage:
      'Lancez une recherche, puis touchez « M’alerter » : les nouvelles offres viendront à vous.',
    search: 'Lancer une recherche',
  },
  en: {
    title: 'My alert',
    allOffers: 'All jobs',
    seeOffers: 'See the offers',
    createShort: 'Alert me',
    create: 'Create an alert',
    createMessage: 'We will tell you about new offers for this search, once a day at most.',
    positionHint: 'The alert keeps the nearest city, not your location.',
    createConfirm: 'Turn on the alert',
    created: 'Alert turned on. Find it in “Saved offers and alerts”.',
    usage: '{{alertCount}} of {{limit}} allowed. Each alert notifies you once a day at most.',
    deleteLabel: 'Delete the alert “{{name}}”',
    deleteTitle: 'Delete this alert?',
    deleteMessage: 'You will no longer get notifications for this search.',
    deleteConfirm: 'Delete the alert',
    emptyTitle: 'Never miss an offer',
    emptyMessage: 'Run a search, then tap “Alert me”, and new offers will come to you.',
    search: 'Start a search',
  },
});

export const searchAlertsErrorMessages = {
  search_alert_exists: {
    fr: 'Vous avez déjà une alerte pour cette recherche.',
    en: 'You already have an alert for this search.',
  },
  search_alert_limit_reached: {
    fr: 'Vous avez déjà {{limit}} alertes. Supprimez-en une dans « Favoris et alertes ».',
    en: 'You already have {{limit}} alerts. Delete one in “Saved offers and alerts”.',
  },
};
