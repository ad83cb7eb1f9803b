import { defineTranslations } from '../i18n/define-translations';

export const offlineTranslations = defineTranslations({
  fr: {
    waiting: 'En attente d’envoi',
    sending: 'Envoi en cours',
    uploading: 'Envoi {{percent}} %',
    failed: 'Envoi impossible',
    waitingExplanation:
      'C’est enregistré sur votre téléphone. L’envoi reprendra tout seul dès que la connexion le permet.',
    retry: 'Réessayer',
    discard: 'Abandonner',
    discardTitle: 'Abandonner cet envoi ?',
    discardMessage: 'Il sera effacé de votre téléphone et votre agence ne le recevra pas.',
    discardConfirm: 'Abandonner l’envoi',
  },
  en: {
    waiting: 'Waiting to send',
    sending: 'Sending',
    uploading: 'Sending {{percent}}%',
    failed: 'Could not send',
    waitingExplanation:
      'It is saved on your phone. Sending resumes by itself as soon as the connection allows.',
    retry: 'Try again',
    discard: 'Discard',
    discardTitle: 'Discard this item?',
    discardMessage: 'It will be erased from your phone and your branch will not receive it.',
    discardConfirm: 'Discard the item',
  },
});
