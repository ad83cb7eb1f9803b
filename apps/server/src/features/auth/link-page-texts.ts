import { brand, MIN_PASSWORD_LENGTH, type Localized } from '@relais/contracts';

const frenchTexts = {
  verifyHeading: 'Confirmez votre adresse e-mail',
  verifyBody: `Une dernière étape pour votre compte ${brand.name}. Si vous n’avez pas créé ce compte, fermez cette page.`,
  verifyAction: 'Confirmer mon adresse',
  verifiedHeading: 'Adresse confirmée',
  verifiedBody: 'Merci ! Vous pouvez retourner dans l’application.',
  resetHeading: 'Choisissez un mot de passe',
  passwordLabel: 'Nouveau mot de passe',
  passwordRule: `Au moins ${MIN_PASSWORD_LENGTH} caractères, dont un chiffre.`,
  phoneLabel: 'Téléphone',
  phoneRule: 'Saisissez le numéro donné à l’inscription.',
  resetAction: 'Enregistrer',
  resetDoneHeading: 'Mot de passe enregistré',
  resetDoneBody: 'Connectez-vous dans l’application avec ce mot de passe.',
  invalidHeading: 'Ce lien n’est plus valable',
  invalidBody:
    'Il a expiré ou a déjà servi. Demandez-en un nouveau dans l’application ou, pour une invitation, à votre agence.',
  openApp: 'Ouvrir l’application',
};

export const LINK_PAGE_TEXTS: Localized<typeof frenchTexts> = {
  fr: frenchTexts,
  en: {
    verifyHeading: 'Confirm your email address',
    verifyBody: `One last step for your ${brand.name} account. If you did not create this account, close this page.`,
    verifyAction: 'Confirm my address',
    verifiedHeading: 'Address confirmed',
    verifiedBody: 'Thank you! You can go back to the app.',
    resetHeading: 'Choose a password',
    passwordLabel: 'New password',
    passwordRule: `At least ${MIN_PASSWORD_LENGTH} characters, including a digit.`,
    phoneLabel: 'Phone number',
    phoneRule: 'Enter the number that you gave at sign-up.',
    resetAction: 'Save',
    resetDoneHeading: 'Password saved',
    resetDoneBody: 'Sign in to the app with this password.',
    invalidHeading: 'This link is no longer valid',
    invalidBody:
      'It has expired or was already used. Ask for a new one in the app or, for an invitation, from your agency.',
    openApp: 'Open the app',
  },
};
