export const payDocumentImportsErrorMessages = {
  file_already_imported: {
    fr: 'Ce fichier est déjà en cours d’import.',
    en: 'This file is already being imported.',
  },
  import_item_not_attachable: {
    fr: 'Cette page ne peut plus être jointe au document précédent.',
    en: 'This page can no longer be attached to the previous document.',
  },
  import_not_ready: {
    fr: 'Cet import n’est pas prêt : sa lecture est en cours ou a échoué.',
    en: 'This import is not ready: it is still being read, or has failed.',
  },
  too_many_files: {
    fr: 'Choisissez {{limit}} fichiers au plus. Vous pourrez ajouter les autres ensuite.',
    en: 'Choose up to {{limit}} files. You can add the others afterwards.',
  },
  too_many_pages: {
    fr: 'Un import est limité à {{limit}} pages. Répartissez la paie sur plusieurs imports.',
    en: 'An import is limited to {{limit}} pages. Split the payroll into several imports.',
  },
};
