import { defineTranslations } from '../../i18n/define-translations';

export const authTranslations = defineTranslations({
  fr: {
    fields: {
      firstName: 'Prénom',
      lastName: 'Nom',
      email: 'Adresse e-mail',
      password: 'Mot de passe',
      newPassword: 'Nouveau mot de passe',
      phone: 'Téléphone',
      postcode: 'Code postal',
      code: 'Code à 6 chiffres',
    },
    passwordRules: { length: '{{limit}} caractères minimum', digit: 'Un chiffre' },
    step: 'Étape {{step}} sur {{stepCount}}',
    resendCode: 'Renvoyer le code',
    codeResent: 'Un nouveau code vous a été envoyé.',
    welcome: {
      subtitle: 'Offres, documents et paie : votre agence vous accompagne partout.',
      signUp: 'Créer mon compte',
      expiredTitle: 'Votre session a pris fin',
      expiredMessage: 'Reconnectez-vous : vos envois en attente sont conservés.',
    },
    invitation: {
      link: 'J’ai reçu une invitation',
      title: 'Rejoignez votre équipe',
      subtitle: 'Saisissez le code de votre e-mail d’invitation, puis choisissez un mot de passe.',
      submit: 'Activer mon accès',
      done: 'Votre accès est activé. Connectez-vous.',
    },
    signIn: {
      title: 'Ravis de vous revoir',
      subtitle: 'Retrouvez vos offres et vos missions.',
      submit: 'Me connecter',
      signUp: 'Créer un compte',
    },
    signUp: {
      title: 'Créez votre compte',
      subtitle: 'Deux minutes, sans passer en agence.',
      branch: 'Votre agence',
      consent:
        'J’accepte les <terms>conditions d’utilisation</terms> et la <privacy>politique de confidentialité</privacy>.',
      consentLabel: 'J’accepte les conditions d’utilisation et la politique de confidentialité',
    },
    forgotPassword: {
      title: 'Mot de passe oublié ?',
      subtitle: 'Nous vous envoyons un code pour en choisir un nouveau.',
      submit: 'Recevoir un code',
    },
    resetPassword: {
      title: 'Consultez votre messagerie',
      subtitle:
        'Si un compte existe pour {{email}}, un code valable 30\u00a0minutes vient d’y être envoyé.',
      submit: 'Changer mon mot de passe',
      done: 'Mot de passe modifié. Connectez-vous.',
    },
    verifyEmail: {
      title: 'Confirmez votre adresse',
      subtitle: 'Saisissez le code envoyé à {{email}}.',
      hint: 'Rien reçu ? Regardez dans vos courriers indésirables.',
      submit: 'Confirmer mon adresse',
      doneTitle: 'Adresse confirmée',
      doneMessage: 'Votre agence peut vous écrire à {{email}}.',
    },
    correctEmail: {
      title: 'Corriger mon adresse',
      subtitle: 'Les codes déjà envoyés ne fonctionneront plus.',
    },
  },
  en: {
    fields: {
      firstName: 'First name',
      lastName: 'Last name',
      email: 'Email address',
      password: 'Password',
      newPassword: 'New password',
      phone: 'Phone number',
      postcode: 'Postcode',
      code: '6-digit code',
    },
    passwordRules: { length: 'At least {{limit}} characters', digit: 'One digit' },
    step: 'Step {{step}} of {{stepCount}}',
    resendCode: 'Send the code again',
    codeResent: 'A new code is on its way.',
    welcome: {
      subtitle: 'Offers, documents and pay: your agency goes wherever you do.',
      signUp: 'Create my account',
      expiredTitle: 'Your session has ended',
      expiredMessage: 'Sign in again: your unsent items are kept.',
    },
    invitation: {
      link: 'I have an invitation',
      title: 'Join your team',
      subtitle: 'Enter the code from your invitation email, then choose a password.',
      submit: 'Activate my access',
      done: 'Your access is ready. Sign in.',
    },
    signIn: {
      title: 'Welcome back',
      subtitle: 'Your offers and assignments are waiting.',
      submit: 'Sign in',
      signUp: 'Create an account',
    },
    signUp: {
      title: 'Create your account',
      subtitle: 'Two minutes, no branch visit needed.',
      branch: 'Your branch',
      consent:
        'I accept the <terms>terms of use</terms> and the <privacy>privacy notice</privacy>.',
      consentLabel: 'I accept the terms of use and the privacy notice',
    },
    forgotPassword: {
      title: 'Forgot your password?',
      subtitle: 'We will send you a code to choose a new one.',
      submit: 'Get a code',
    },
    resetPassword: {
      title: 'Check your email',
      subtitle:
        'If an account exists for {{email}}, we have just sent it a code that is valid for 30 minutes.',
      submit: 'Change my password',
      done: 'Password changed. Please sign in.',
    },
    verifyEmail: {
      title: 'Confirm your email',
      subtitle: 'Enter the code sent to {{email}}.',
      hint: 'Nothing yet? Check your spam.',
      submit: 'Confirm my address',
      doneTitle: 'Address confirmed',
      doneMessage: 'Your branch can write to you at {{email}}.',
    },
    correctEmail: {
      title: 'Correct my address',
      subtitle: 'The codes already sent will stop working.',
    },
  },
});

export const authErrorMessages = {
  code_invalid: {
    fr: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
    en: 'This code is wrong or has expired. Check it or ask for a new one.',
  },
  consent_required: { fr: 'Cochez cette case pour continuer.', en: 'Tick this box to continue.' },
  digit_required: { fr: 'Ajoutez au moins un chiffre.', en: 'Add at least one digit.' },
  email_already_verified: {
    fr: 'Votre adresse est déjà confirmée.',
    en: 'Your address is already confirmed.',
  },
  email_taken: {
    fr: 'Un compte existe déjà avec cette adresse.',
    en: 'An account already exists with this address.',
  },
  invalid_code_format: {
    fr: 'Saisissez les 6 chiffres du code.',
    en: 'Enter the 6 digits of the code.',
  },
  invalid_credentials: {
    fr: 'Adresse e-mail ou mot de passe incorrect.',
    en: 'Wrong email address or password.',
  },
  link_invalid: {
    fr: 'Ce lien a expiré ou a déjà servi.',
    en: 'This link has expired or was already used.',
  },
  phone_mismatch: {
    fr: 'Ce n’est pas le numéro de ce compte.',
    en: 'This is not the number of this account.',
  },
  phone_required: {
    fr: 'Par sécurité, saisissez le numéro donné à l’inscription.',
    en: 'For security, enter the number that you gave at sign-up.',
  },
  wrong_password: { fr: 'Ce mot de passe est incorrect.', en: 'This password is wrong.' },
};
