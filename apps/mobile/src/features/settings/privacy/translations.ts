import { defineTranslations } from '../../../i18n/define-translations';

export const privacyTranslations = defineTranslations({
  fr: {
    title: 'Confidentialité',
    collected: {
      title: 'Ce que nous recueillons',
      text: 'Vos coordonnées, votre profil, votre CV, vos pièces, vos candidatures, offres enregistrées, alertes et messages. En mission : vos heures, acomptes, évaluations et documents de paie. Votre position, seulement si vous la partagez.',
    },
    purpose: {
      title: 'À quoi cela sert',
      text: 'À vous proposer des offres, à préparer vos contrats, à vous payer et à respecter nos obligations d’employeur. L’application ne contient ni publicité ni mesure d’audience.',
    },
    access: {
      title: 'Qui y a accès',
      text: 'L’équipe de votre agence. Si vous postulez ailleurs, cette autre agence voit vos coordonnées et votre CV, pas vos pièces. Les administrateurs voient votre nom, votre e-mail et le journal de votre dossier, où chaque ouverture de fichier est notée. L’équipe ne voit jamais votre position.',
    },
    retention: {
      title: 'Combien de temps',
      text: 'Jusqu’à la suppression de votre compte. Un compte candidat inutilisé pendant {{yearCount}} ans est effacé {{dayCount}} jours après un e-mail d’avertissement. Les documents de paie, missions, heures et acomptes sont conservés avec votre nom et votre matricule, comme la loi l’exige.',
    },
    rights: {
      title: 'Vos droits',
      text: 'Corrigez vos informations dans votre profil. Exportez ou supprimez vos données depuis les réglages. Pour vous opposer à un traitement ou le limiter, écrivez à votre agence. Vous pouvez aussi saisir la CNIL.',
    },
    privacyNoticeUrl: 'Politique de confidentialité',
    termsUrl: 'Conditions d’utilisation',
  },
  en: {
    title: 'Privacy',
    collected: {
      title: 'What we collect',
      text: 'Your contact details, profile, CV, documents, applications, saved offers, alerts and messages. On assignment: your hours, advances, evaluations and pay documents. Your location, only if you share it.',
    },
    purpose: {
      title: 'What it is for',
      text: 'To suggest offers, prepare your contracts, pay you and meet our obligations as an employer. The app has no advertising and no analytics.',
    },
    access: {
      title: 'Who can see it',
      text: 'The staff of your branch. If you apply elsewhere, that branch sees your contact details and CV, not your documents. Administrators see your name, your email and the log of your file, which records each time a file is opened. Staff never see your location.',
    },
    retention: {
      title: 'How long we keep it',
      text: 'Until your account is deleted. A candidate account left unused for {{yearCount}} years is erased {{dayCount}} days after a warning email. Pay documents, assignments, hours and advances are kept with your name and payroll number, as the law requires.',
    },
    rights: {
      title: 'Your rights',
      text: 'Correct your details in your profile. Export or delete your data from the settings. To object to or restrict a use of your data, write to your branch. You can also complain to the CNIL, the French data protection authority.',
    },
    privacyNoticeUrl: 'Privacy policy',
    termsUrl: 'Terms of use',
  },
});
