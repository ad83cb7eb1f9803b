import { defineTranslations } from '../../../i18n/define-translations';

export const totpTranslations = defineTranslations({
  fr: {
    enrolment: {
      title: 'Protégez votre accès',
      subtitle:
        'Scannez ce QR code avec une application d’authentification, puis saisissez le code qu’elle affiche.',
      submit: 'Activer et me connecter',
    },
    verification: {
      title: 'Code de sécurité',
      subtitle: 'Saisissez le code affiché par votre application d’authentification.',
      submit: 'Valider le code',
    },
    qrCode: 'QR code de configuration',
    openApp: 'Ajouter sur cet appareil',
    noApp: 'Installez d’abord une application d’authentification sur cet appareil.',
    keyHint: 'Ou copiez cette clé :',
    lostPhone:
      'Téléphone perdu ? Un administrateur peut réinitialiser votre double authentification.',
  },
  en: {
    enrolment: {
      title: 'Protect your access',
      subtitle: 'Scan this QR code with an authenticator app, then enter the code that it shows.',
      submit: 'Turn on and sign in',
    },
    verification: {
      title: 'Security code',
      subtitle: 'Enter the code shown by your authenticator app.',
      submit: 'Confirm the code',
    },
    qrCode: 'Setup QR code',
    openApp: 'Add on this device',
    noApp: 'Install an authenticator app on this device first.',
    keyHint: 'Or copy this key:',
    lostPhone: 'Lost your phone? An administrator can reset your two-step verification.',
  },
});
