import { defineTranslations } from '../../../i18n/define-translations';

export const payrollExportsStaffTranslations = defineTranslations({
  fr: {
    title: 'Exports pour la paie',
    subtitle: 'Heures validées et acomptes, au format Excel',
    period: 'Période',
    kinds: {
      approved_hours: 'Heures validées',
      advances_to_pay: 'Acomptes à verser',
      advances_to_deduct: 'Acomptes à déduire',
    },
    descriptions: {
      approved_hours: 'Une ligne par journée, avec le client et le taux',
      advances_to_pay: 'Accordés et non versés, mois précédents compris',
      advances_to_deduct: 'Versés dans le mois, à retenir sur le bulletin',
    },
    rowCount_one: '{{count}} ligne',
    rowCount_other: '{{count}} lignes',
    noRows: 'Rien à exporter pour cette période.',
    export: 'Exporter',
    exportKind: 'Exporter : {{name}}',
    submitted_one: '{{count}} saisie d’heures reste à valider',
    submitted_other: '{{count}} saisies d’heures restent à valider',
    submittedMessage: 'Seules les heures validées sont exportées.',
  },
  en: {
    title: 'Payroll exports',
    subtitle: 'Approved hours and advances, as Excel files',
    period: 'Period',
    kinds: {
      approved_hours: 'Approved hours',
      advances_to_pay: 'Advances to pay',
      advances_to_deduct: 'Advances to deduct',
    },
    descriptions: {
      approved_hours: 'One row per shift, with the client and the rate',
      advances_to_pay: 'Approved and unpaid, earlier months included',
      advances_to_deduct: 'Paid during the month, to take off the pay slip',
    },
    rowCount_one: '{{count}} row',
    rowCount_other: '{{count}} rows',
    noRows: 'Nothing to export for this period.',
    export: 'Export',
    exportKind: 'Export: {{name}}',
    submitted_one: '{{count}} time entry still needs approval',
    submitted_other: '{{count}} time entries still need approval',
    submittedMessage: 'Only approved hours are exported.',
  },
});
