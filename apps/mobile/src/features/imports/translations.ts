import { defineTranslations } from '../../i18n/define-translations';

export const importsTranslations = defineTranslations({
  fr: {
    steps: { upload: 'Importer', review: 'Vérifier', publish: 'Publier' },
    stepLabel: 'Étape {{position}} sur {{total}} : {{name}}',
    percent: '{{percent}} %',
    cancel: 'Annuler l’import',
    cancelTitle: 'Annuler cet import ?',
    keep: 'Garder l’import',
  },
  en: {
    steps: { upload: 'Upload', review: 'Review', publish: 'Publish' },
    stepLabel: 'Step {{position}} of {{total}}: {{name}}',
    percent: '{{percent}}%',
    cancel: 'Cancel the import',
    cancelTitle: 'Cancel this import?',
    keep: 'Keep the import',
  },
});
