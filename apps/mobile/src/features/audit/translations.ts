import { defineTranslations } from '../../i18n/define-translations';

export const auditTranslations = defineTranslations({
  fr: {
    title: 'Journal d’audit',
    byActor: 'Actions faites par {{name}}',
    bySubject: 'Actions concernant {{name}}',
    actorLink: 'Ses actions',
    subjectLink: 'Actions sur ce compte',
    actor: 'Par {{name}}',
    system: 'Par le système',
    filter: 'Filtrer le journal',
    emptyTitle: 'Aucune action enregistrée',
    emptyMessage: 'Chaque décision et chaque ouverture de fichier apparaîtra ici.',
  },
  en: {
    title: 'Audit log',
    byActor: 'Actions by {{name}}',
    bySubject: 'Actions concerning {{name}}',
    actorLink: 'Their actions',
    subjectLink: 'Actions on this account',
    actor: 'By {{name}}',
    system: 'By the system',
    filter: 'Filter the log',
    emptyTitle: 'No actions recorded',
    emptyMessage: 'Each decision and each opened file will appear here.',
  },
});
