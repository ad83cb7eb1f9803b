export const timeEntriesErrorMessages = {
  break_too_long: {
    fr: 'La pause doit être plus courte que la journée.',
    en: 'The break must be shorter than the shift.',
  },
  time_entry_already_decided: {
    fr: 'Ces heures ont déjà été traitées par l’agence.',
    en: 'The branch has already handled these hours.',
  },
  time_entry_already_decided_approved: {
    fr: 'Ces heures ont déjà été validées ou corrigées par l’agence.',
    en: 'The branch has already approved or corrected these hours.',
  },
  time_entry_already_decided_rejected: {
    fr: 'Ces heures ont déjà été refusées par l’agence.',
    en: 'The branch has already rejected these hours.',
  },
  time_entry_in_future: {
    fr: 'Cette journée n’a pas encore commencé.',
    en: 'This day has not started yet.',
  },
  time_entry_outside_assignment: {
    fr: 'Ce jour est en dehors des dates de la mission.',
    en: 'This day is outside the assignment’s dates.',
  },
  time_entry_overlap: {
    fr: 'Des heures sont déjà saisies sur ce créneau.',
    en: 'Hours are already recorded for this time.',
  },
};
