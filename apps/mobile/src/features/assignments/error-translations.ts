export const assignmentsErrorMessages = {
  assignment_already_started: {
    fr: 'Cette mission a déjà commencé. Avancez plutôt sa date de fin.',
    en: 'This assignment has already started. End it early instead.',
  },
  assignment_application_not_accepted: {
    fr: 'Acceptez la candidature avant de créer sa mission.',
    en: 'Accept the application before creating its assignment.',
  },
  assignment_cancelled: {
    fr: 'Cette mission a été annulée.',
    en: 'This assignment was cancelled.',
  },
  assignment_documents_expiring: {
    fr: 'Des pièces ne seront pas valides à la fin de la mission',
    en: 'Some documents will not be valid when the assignment ends',
  },
  assignment_end_not_earlier: {
    fr: 'La mission se termine déjà à cette date ou avant.',
    en: 'The assignment already ends on or before this date.',
  },
  assignment_end_not_later: {
    fr: 'La mission court déjà jusqu’à cette date ou au-delà.',
    en: 'The assignment already runs until this date or later.',
  },
  assignment_has_later_hours: {
    fr: 'Des heures sont saisies après cette date. Refusez-les d’abord.',
    en: 'Hours are recorded after this date. Reject them first.',
  },
  assignment_user_deleted: {
    fr: 'Cette personne a demandé la suppression de ses données.',
    en: 'This person has asked for their data to be deleted.',
  },
  conversion_documents_missing: {
    fr: 'Des pièces restent à valider avant la première mission',
    en: 'Some documents must be approved before the first assignment',
  },
  conversion_email_unverified: {
    fr: 'Cette personne doit confirmer son adresse e-mail avant sa première mission.',
    en: 'This person must confirm their email address before their first assignment.',
  },
  assignment_too_long: {
    fr: 'Une mission dure 36 mois au maximum.',
    en: 'An assignment lasts 36 months at most.',
  },
  hourly_rate_out_of_range: {
    fr: 'Saisissez un taux horaire entre 4 € et 200 €.',
    en: 'Enter an hourly rate between €4 and €200.',
  },
};
