import { defineTranslations } from '../../i18n/define-translations';

export const settingsTranslations = defineTranslations({
  fr: {
    title: 'Profil et réglages',
    roles: { candidate: 'Candidat', temp: 'Intérimaire', staff: 'Équipe d’agence' },
    signOut: {
      action: 'Me déconnecter',
      title_one: '{{count}} envoi n’est pas parti',
      title_other: '{{count}} envois ne sont pas partis',
      message: 'La déconnexion efface de ce téléphone ce que votre agence n’a pas encore reçu.',
      confirm: 'Effacer et me déconnecter',
    },
  },
  en: {
    title: 'Profile and settings',
    roles: { candidate: 'Candidate', temp: 'Temp worker', staff: 'Branch staff' },
    signOut: {
      action: 'Sign out',
      title_one: '{{count}} item has not been sent',
      title_other: '{{count}} items have not been sent',
      message: 'Signing out erases from this phone what your branch has not received yet.',
      confirm: 'Erase and sign out',
    },
  },
});
