export const administrationErrorMessages = {
  invitation_not_pending: {
    fr: 'Cette invitation a déjà été acceptée, ou l’accès a été désactivé.',
    en: 'This invitation was already accepted, or the access was deactivated.',
  },
  last_administrator: {
    fr: 'Il doit rester un compte administrateur actif. Donnez d’abord ce rôle à une autre personne.',
    en: 'One active administrator must remain. Give this role to someone else first.',
  },
};
