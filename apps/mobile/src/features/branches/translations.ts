import { defineTranslations } from '../../i18n/define-translations';

export const branchesTranslations = defineTranslations({
  fr: {
    title: 'Agence',
    branchName: 'Agence {{name}}',
    openUntil: 'Ouverte jusqu’à {{time}}',
    opensAt: 'Ouvre {{day}} à {{time}}',
    closed: 'Fermée',
    call: 'Appeler',
    directions: 'Itinéraire',
    openingHours: 'Horaires',
    listFailed:
      'Les agences n’ont pas pu être chargées. Vérifiez votre réseau, puis touchez ce champ.',
  },
  en: {
    title: 'Branch',
    branchName: '{{name}} branch',
    openUntil: 'Open until {{time}}',
    opensAt: 'Opens {{day}} at {{time}}',
    closed: 'Closed',
    call: 'Call',
    directions: 'Directions',
    openingHours: 'Opening hours',
    listFailed: 'The branches could not be loaded. Check your network, then tap this field.',
  },
});

export const branchesErrorMessages = {
  branch_name_taken: { fr: 'Une agence porte déjà ce nom.', en: 'A branch already has this name.' },
  opening_periods_overlap: {
    fr: 'Cette plage en chevauche une autre.',
    en: 'This period overlaps another one.',
  },
  unknown_branch: {
    fr: 'Choisissez une agence de la liste.',
    en: 'Choose a branch from the list.',
  },
};
