export const evaluationsErrorMessages = {
  evaluation_already_submitted: {
    fr: 'Vous avez déjà évalué cette mission.',
    en: 'You have already evaluated this assignment.',
  },
  evaluation_not_open: {
    fr: 'Une mission commencée s’évalue à partir de 7 jours avant sa fin.',
    en: 'An assignment that has started can be evaluated from 7 days before its end.',
  },
  score_required: { fr: 'Choisissez de 1 à 5 étoiles.', en: 'Choose 1 to 5 stars.' },
};
