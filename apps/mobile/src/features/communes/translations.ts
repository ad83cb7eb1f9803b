import { defineTranslations } from '../../i18n/define-translations';

export const communesTranslations = defineTranslations({
  fr: {
    label: 'Ville',
    title: 'Choisir une ville',
    searchLabel: 'Ville ou code postal',
    hint: 'Saisissez les premières lettres, ou les 5 chiffres du code postal.',
    noMatch: 'Aucune ville trouvée. Vérifiez l’orthographe ou saisissez le code postal entier.',
  },
  en: {
    label: 'City',
    title: 'Choose a city',
    searchLabel: 'City or postcode',
    hint: 'Type the first letters, or the 5 digits of the postcode.',
    noMatch: 'No city found. Check the spelling or type the whole postcode.',
  },
});

export const communesErrorMessages = {
  unknown_commune: { fr: 'Choisissez une ville de la liste.', en: 'Choose a city from the list.' },
  unknown_postcode: { fr: 'Code postal inconnu.', en: 'Unknown postcode.' },
};
