export const personalDataErrorMessages = {
  deletion_not_requested: {
    fr: 'Cette personne a annulé sa demande. Rien n’a été effacé.',
    en: 'This person has cancelled their request. Nothing was erased.',
  },
  own_deletion_pending: {
    fr: 'Annulez d’abord votre demande de suppression.',
    en: 'Cancel your deletion request first.',
  },
};
