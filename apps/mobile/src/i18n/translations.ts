import { defineTranslations } from './define-translations';

export const commonTranslations = defineTranslations({
  fr: {
    back: 'Retour',
    backToHome: 'Retour à l’accueil',
    cancel: 'Annuler',
    clear: 'Effacer',
    clearField: 'Effacer : {{label}}',
    close: 'Fermer',
    confirm: 'Valider',
    continue: 'Continuer',
    retry: 'Réessayer',
    save: 'Enregistrer',
    search: 'Rechercher',
    seeAll: 'Tout voir',
    choose: 'Choisir',
    loading: 'Chargement…',
    noResults: 'Aucun résultat. Vérifiez l’orthographe.',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
    yesterday: 'hier',
    today: 'aujourd’hui',
    tomorrow: 'demain',
    dayAndTime: '{{day}} à {{time}}',
    kilometers: '{{distance}} km',
    labelWithBadge: '{{label}} ({{badgeCount}})',
    offlineTitle: 'Vous êtes hors connexion',
    unreachableTitle: 'Le service ne répond pas',
    offlineSince: 'Hors connexion · mis à jour {{time}}',
    staleSince: 'Service injoignable · mis à jour {{time}}',
    offlineState: {
      title: 'Le réseau est indisponible',
      message: 'Cette page s’affichera dès le retour de la connexion.',
    },
    errorState: { title: 'Le chargement a échoué' },
    notFound: {
      title: 'Page introuvable',
      message: 'Ce contenu n’existe plus ou le lien est incorrect.',
    },
    crash: {
      title: 'Un problème est survenu',
      message: 'Vos données sont intactes. Réessayez pour reprendre.',
    },
    startFailure: {
      title: 'Impossible de démarrer',
      message:
        'Les données de ce téléphone sont inaccessibles. Vérifiez qu’il reste de l’espace de stockage, puis réessayez.',
    },
    unsavedChanges: {
      title: 'Quitter sans enregistrer ?',
      message: 'Ce que vous avez saisi sera perdu.',
      confirm: 'Quitter sans enregistrer',
      cancel: 'Continuer la saisie',
    },
  },
  en: {
    back: 'Back',
    backToHome: 'Back to home',
    cancel: 'Cancel',
    clear: 'Clear',
    clearField: 'Clear: {{label}}',
    close: 'Close',
    confirm: 'Confirm',
    continue: 'Continue',
    retry: 'Try again',
    save: 'Save',
    search: 'Search',
    seeAll: 'See all',
    choose: 'Choose',
    loading: 'Loading…',
    noResults: 'No results. Check the spelling.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    yesterday: 'yesterday',
    today: 'today',
    tomorrow: 'tomorrow',
    dayAndTime: '{{day}} at {{time}}',
    kilometers: '{{distance}} km',
    labelWithBadge: '{{label}} ({{badgeCount}})',
    offlineTitle: 'You are offline',
    unreachableTitle: 'The service is not responding',
    offlineSince: 'Offline · updated {{time}}',
    staleSince: 'Service unreachable · updated {{time}}',
    offlineState: {
      title: 'The network is unavailable',
      message: 'This page will appear as soon as you are back online.',
    },
    errorState: { title: 'Loading failed' },
    notFound: {
      title: 'Page not found',
      message: 'This content no longer exists, or the link is wrong.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'Your data is intact. Try again to carry on.',
    },
    startFailure: {
      title: 'The app could not start',
      message:
        'The data on this phone cannot be read. Check that it has free storage space, then try again.',
    },
    unsavedChanges: {
      title: 'Leave without saving?',
      message: 'What you entered will be lost.',
      confirm: 'Leave without saving',
      cancel: 'Keep editing',
    },
  },
});

/** Messages for API error codes and field error codes. */
export const commonErrorMessages = {
  offline: {
    fr: 'Cette action demande une connexion. Rien n’a été envoyé.',
    en: 'This action needs a connection. Nothing was sent.',
  },
  server_unreachable: {
    fr: 'Vérifiez votre réseau, puis réessayez.',
    en: 'Check your network, then try again.',
  },
  feature_disabled: {
    fr: 'Votre agence ne propose pas ce service pour le moment.',
    en: 'Your agency does not offer this service at the moment.',
  },
  forbidden: {
    fr: 'Votre compte ne permet pas cette action.',
    en: 'Your account does not allow this action.',
  },
  id_conflict: {
    fr: 'Votre premier envoi a déjà été enregistré. Revenez en arrière pour le consulter.',
    en: 'Your first submission was already saved. Go back to see it.',
  },
  internal_error: {
    fr: 'Un problème est survenu. Réessayez dans un instant.',
    en: 'Something went wrong. Try again in a moment.',
  },
  malformed_request: {
    fr: 'L’envoi est arrivé incomplet. Réessayez.',
    en: 'The request arrived incomplete. Try again.',
  },
  not_found: { fr: 'Cet élément n’est plus disponible.', en: 'This item is no longer available.' },
  rate_limited: {
    fr: 'Trop de tentatives. Réessayez dans {{retryAfterMinutes}} min.',
    en: 'Too many attempts. Try again in {{retryAfterMinutes}} min.',
  },
  request_too_large: {
    fr: 'Le contenu est trop long. Raccourcissez-le.',
    en: 'The content is too long. Shorten it.',
  },
  unauthenticated: {
    fr: 'Votre session a expiré. Reconnectez-vous.',
    en: 'Your session has expired. Sign in again.',
  },
  validation_failed: {
    fr: 'Une information est incorrecte. Vérifiez votre saisie.',
    en: 'Some information is incorrect. Check what you entered.',
  },

  required: { fr: 'Ce champ est obligatoire.', en: 'This field is required.' },
  invalid: { fr: 'Vérifiez cette valeur.', en: 'Check this value.' },
  too_short: {
    fr: 'Saisissez au moins {{limit}} caractères.',
    en: 'Enter at least {{limit}} characters.',
  },
  too_long: {
    fr: 'Saisissez {{limit}} caractères au maximum.',
    en: 'Enter at most {{limit}} characters.',
  },
  too_small: { fr: 'Saisissez {{limit}} au minimum.', en: 'Enter at least {{limit}}.' },
  too_large: { fr: 'Saisissez {{limit}} au maximum.', en: 'Enter at most {{limit}}.' },
  too_few: { fr: 'Choisissez-en au moins {{limit}}.', en: 'Choose at least {{limit}}.' },
  too_many: { fr: 'Gardez-en {{limit}} au maximum.', en: 'Keep at most {{limit}}.' },
  not_integer: { fr: 'Saisissez un nombre entier.', en: 'Enter a whole number.' },
  invalid_number: { fr: 'Saisissez un nombre.', en: 'Enter a number.' },
  invalid_amount: {
    fr: 'Saisissez un montant, comme 12,51.',
    en: 'Enter an amount, such as 12.51.',
  },
  invalid_email: {
    fr: 'Saisissez une adresse comme nom@exemple.fr.',
    en: 'Enter an address such as name@example.com.',
  },
  invalid_phone: {
    fr: 'Saisissez un numéro à 10 chiffres, ou avec son indicatif.',
    en: 'Enter a 10-digit number, or one with its country code.',
  },
  invalid_postcode: { fr: 'Saisissez 5 chiffres.', en: 'Enter 5 digits.' },
  invalid_date: { fr: 'Choisissez une date valide.', en: 'Choose a valid date.' },
  invalid_time: { fr: 'Saisissez une heure, comme 08:30.', en: 'Enter a time, such as 08:30.' },
  end_before_start: {
    fr: 'La fin doit suivre le début.',
    en: 'The end must come after the start.',
  },
};
