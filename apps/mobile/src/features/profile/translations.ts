import { defineTranslations } from '../../i18n/define-translations';

export const profileTranslations = defineTranslations({
  fr: {
    title: 'Mon profil',
    setupTitle: 'Que cherchez-vous ?',
    submit: 'Enregistrer mon profil',
    saved: 'Profil enregistré.',
    contactDetails: 'Mes coordonnées',
    nameHint: 'Comme sur votre pièce d’identité.',
    emailVerified: 'E-mail confirmé',
    emailUnverified: 'E-mail à confirmer',
    branch: 'Mon agence',
    radius: 'Rayon de mobilité',
    jobs: {
      title: 'Métiers souhaités',
      count: '{{jobCount}} sur {{limit}}',
      add: 'Ajouter un métier',
      remove: 'Retirer {{job}}',
      searchLabel: 'Métier',
    },
    sectors: { title: 'Secteurs', all: 'Tous les secteurs' },
    availability: { title: 'Disponibilité', now: 'Dès maintenant', from: 'Dès le {{date}}' },
    location: {
      title: 'Offres près de moi',
      subtitle: 'Partager ma position',
      deniedTitle: 'Position indisponible',
      deniedMessage:
        'Nous chercherons autour de votre ville. Vous pouvez l’autoriser dans les réglages.',
    },
  },
  en: {
    title: 'My profile',
    setupTitle: 'What are you looking for?',
    submit: 'Save my profile',
    saved: 'Profile saved.',
    contactDetails: 'My contact details',
    nameHint: 'As on your identity document.',
    emailVerified: 'Email confirmed',
    emailUnverified: 'Email to confirm',
    branch: 'My branch',
    radius: 'Travel radius',
    jobs: {
      title: 'Desired jobs',
      count: '{{jobCount}} of {{limit}}',
      add: 'Add a job',
      remove: 'Remove {{job}}',
      searchLabel: 'Job title, in French',
    },
    sectors: { title: 'Sectors', all: 'All sectors' },
    availability: { title: 'Availability', now: 'Right away', from: 'From {{date}}' },
    location: {
      title: 'Offers near me',
      subtitle: 'Share my location',
      deniedTitle: 'Location unavailable',
      deniedMessage: 'We will search around your city. You can allow it in the settings.',
    },
  },
});
