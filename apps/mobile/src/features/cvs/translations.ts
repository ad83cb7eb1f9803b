import { defineTranslations } from '../../i18n/define-translations';

export const cvsTranslations = defineTranslations({
  fr: {
    title: 'Mon CV',
    current: 'CV actuel',
    uploadedOn: 'Ajouté le {{date}}',
    open: 'Ouvrir',
    usage: 'Ce CV est joint quand vous postulez.',
    previousVersions: 'Versions précédentes',
    previousLimit: 'Les {{limit}} dernières',
    formats: 'PDF ou DOCX, 10 Mo au maximum',
    importFirst: 'Importer mon CV',
    importNew: 'Importer un nouveau CV',
    photographPages: 'Photographier les pages',
    photographedCv: 'CV photographié',
    emptyTitle: 'Ajoutez votre CV',
    emptyMessage:
      'Créez-le ici ou importez le vôtre : il sera joint à chacune de vos candidatures.',
    requiredMessage: 'Il vous faut un CV pour postuler. Vous reviendrez à l’offre juste après.',
    saved: 'CV enregistré. Vous pouvez postuler.',
  },
  en: {
    title: 'My CV',
    current: 'Current CV',
    uploadedOn: 'Added on {{date}}',
    open: 'Open',
    usage: 'This CV is attached when you apply.',
    previousVersions: 'Previous versions',
    previousLimit: 'The last {{limit}}',
    formats: 'PDF or DOCX, 10 MB at most',
    importFirst: 'Import my CV',
    importNew: 'Import a new CV',
    photographPages: 'Photograph the pages',
    photographedCv: 'Photographed CV',
    emptyTitle: 'Add your CV',
    emptyMessage:
      'Create it here or import your own: it will be attached to each of your applications.',
    requiredMessage: 'You need a CV to apply. You will return to the offer right after.',
    saved: 'CV saved. You can now apply.',
  },
});

export const cvsErrorMessages = {
  cv_files_not_mergeable: {
    fr: 'Envoyez un seul PDF ou DOCX, ou seulement des photos.',
    en: 'Send a single PDF or DOCX, or photos only.',
  },
};
