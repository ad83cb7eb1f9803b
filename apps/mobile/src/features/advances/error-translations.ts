export const advancesErrorMessages = {
  advance_already_open: {
    fr: 'Vous avez déjà une demande en cours cette semaine.',
    en: 'You already have an open request this week.',
  },
  advance_exceeds_approved_hours: {
    fr: 'Les heures validées ne couvrent pas ce montant.',
    en: 'The approved hours do not cover this amount.',
  },
  advance_status_changed: {
    fr: 'Cet acompte attend encore une décision.',
    en: 'This advance is still waiting for a decision.',
  },
  advance_status_changed_approved: {
    fr: 'Cet acompte a déjà été accordé.',
    en: 'This advance has already been approved.',
  },
  advance_status_changed_paid: {
    fr: 'Cet acompte a déjà été versé.',
    en: 'This advance has already been paid.',
  },
  advance_status_changed_refused: {
    fr: 'Cet acompte a déjà été refusé.',
    en: 'This advance has already been refused.',
  },
  advance_status_changed_cancelled: {
    fr: 'Cette demande a déjà été annulée.',
    en: 'This request has already been cancelled.',
  },
  advance_above_maximum: {
    fr: 'Saisissez {{limit}} € au maximum.',
    en: 'Enter at most €{{limit}}.',
  },
  advance_below_minimum: {
    fr: 'Saisissez {{limit}} € au minimum.',
    en: 'Enter at least €{{limit}}.',
  },
  advance_not_whole_euros: {
    fr: 'Saisissez un montant sans centimes.',
    en: 'Enter an amount in whole euros.',
  },
};
