import { defineTranslations } from '../../i18n/define-translations';

export const savedOffersTranslations = defineTranslations({
  fr: {
    title: 'Favoris et alertes',
    tabs: { offers: 'Favoris', alerts: 'Alertes' },
    save: 'Ajouter aux favoris',
    remove: 'Retirer des favoris',
    emptyTitle: 'Aucun favori pour l’instant',
    emptyMessage: 'Touchez le cœur d’une offre pour la retrouver ici et postuler plus tard.',
    browse: 'Voir les offres',
  },
  en: {
    title: 'Saved offers and alerts',
    tabs: { offers: 'Saved', alerts: 'Alerts' },
    save: 'Save this offer',
    remove: 'Remove from saved offers',
    emptyTitle: 'No saved offers yet',
    emptyMessage: 'Tap the heart on an offer to find it here and apply later.',
    browse: 'See the offers',
  },
});

export const savedOffersErrorMessages = {
  saved_offer_limit_reached: {
    fr: 'Vous avez déjà {{limit}} favoris. Retirez-en un pour ajouter cette offre.',
    en: 'You already have {{limit}} saved offers. Remove one to save this offer.',
  },
};
