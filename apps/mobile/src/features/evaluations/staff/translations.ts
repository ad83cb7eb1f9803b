import { defineTranslations } from '../../../i18n/define-translations';

export const evaluationsStaffTranslations = defineTranslations({
  fr: {
    title: 'Évaluations',
    subtitle: 'Alertes de sécurité d’abord',
    evaluationCount_one: '{{count}} avis',
    evaluationCount_other: '{{count}} avis',
    lowSafetyCount_one: '{{count}} alerte sécurité',
    lowSafetyCount_other: '{{count}} alertes sécurité',
    emptyTitle: 'Aucune évaluation',
    emptyMessage: 'Les intérimaires évaluent leur mission à partir de 7 jours avant sa fin.',
  },
  en: {
    title: 'Evaluations',
    subtitle: 'Low safety first',
    evaluationCount_one: '{{count}} evaluation',
    evaluationCount_other: '{{count}} evaluations',
    lowSafetyCount_one: '{{count}} safety alert',
    lowSafetyCount_other: '{{count}} safety alerts',
    emptyTitle: 'No evaluations',
    emptyMessage: 'Temp workers can evaluate an assignment from 7 days before its end.',
  },
});
