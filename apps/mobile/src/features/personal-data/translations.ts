import { defineTranslations } from '../../i18n/define-translations';

export const personalDataTranslations = defineTranslations({
  fr: {
    export: {
      action: 'Exporter mes données',
      hint: 'Informations et fichiers, en ZIP',
      pending: 'Préparation du fichier…',
    },
    delete: 'Supprimer mes données',
    deletedAccount: 'Compte supprimé',
    sheetTitle: 'Supprimer vos données ?',
    request: 'Demander la suppression',
    keepAccount: 'Garder mon compte',
    consequences: {
      signOut: 'Votre session sera fermée dès l’envoi de la demande.',
      deadline: 'Votre agence effacera vos données sous {{dayCount}} jours.',
      retention: 'Vos documents de paie seront conservés, comme la loi l’exige.',
    },
    form: {
      exportTitle: 'Gardez d’abord une copie',
      exportMessage:
        'Après la demande, vous n’aurez plus accès à votre CV, à vos pièces ni à vos bulletins de paie.',
      passwordTitle: 'Confirmez que c’est bien vous',
      warning: 'Vos candidatures en cours seront retirées et tous vos appareils déconnectés.',
      submit: 'Confirmer la suppression',
      done: 'Votre demande de suppression est envoyée.',
    },
    pending: {
      title: 'Suppression en cours',
      dueDate: 'Vos données seront effacées au plus tard le {{date}}.',
      cancelHint:
        'Vous avez changé d’avis ? Annulez pour retrouver votre compte. Les candidatures retirées le resteront.',
      cancel: 'Annuler la suppression',
    },
  },
  en: {
    export: {
      action: 'Export my data',
      hint: 'Details and files, as a ZIP',
      pending: 'Preparing the file…',
    },
    delete: 'Delete my data',
    deletedAccount: 'Deleted account',
    sheetTitle: 'Delete your data?',
    request: 'Request deletion',
    keepAccount: 'Keep my account',
    consequences: {
      signOut: 'You will be signed out as soon as the request is sent.',
      deadline: 'Your branch will erase your data within {{dayCount}} days.',
      retention: 'Your pay documents will be kept, as the law requires.',
    },
    form: {
      exportTitle: 'Keep a copy first',
      exportMessage:
        'After the request, you will no longer have access to your CV, documents or pay slips.',
      passwordTitle: 'Confirm that it is you',
      warning: 'Your open applications will be withdrawn and all your devices signed out.',
      submit: 'Confirm deletion',
      done: 'Your deletion request has been sent.',
    },
    pending: {
      title: 'Deletion in progress',
      dueDate: 'Your data will be erased by {{date}}.',
      cancelHint:
        'Changed your mind? Cancel to get your account back. Withdrawn applications stay withdrawn.',
      cancel: 'Cancel the deletion',
    },
  },
});
