import { defineTranslations } from '../../../i18n/define-translations';

export const advancesStaffTranslations = defineTranslations({
  fr: {
    title: 'Demande d’acompte',
    stages: { requested: 'À décider', approved: 'À verser', closed: 'Traités' },
    emptyTitles: {
      requested: 'Aucune demande en attente',
      approved: 'Aucun virement à faire',
      closed: 'Aucun acompte traité',
    },
    emptyMessage: 'Les demandes des intérimaires arrivent ici dès leur envoi.',
    hours: 'Heures de la semaine',
    calculation: 'Calcul sur les heures saisies',
    maximum: 'Maximum',
    covered: 'Les heures validées couvrent ce montant.',
    needsFirstHours: 'Validez les heures de la semaine pour accorder cet acompte.',
    needsHours:
      'Les heures déjà validées permettent {{amount}}. Validez les autres pour accorder cet acompte.',
    notCovered:
      'Les heures de la semaine ne permettent plus que {{amount}}. Refusez cette demande ou corrigez les heures.',
    excess: 'Trop-perçu de {{amount}}',
    excessMessage: 'Les heures ont été réduites après l’accord. À régulariser sur la paie.',
    approve: 'Accorder {{amount}}',
    approveShort: 'Accorder',
    approveWithHours: 'Valider les heures et accorder',
    refuse: 'Refuser',
    refuseTitle: 'Refuser l’acompte',
    markPaid: 'Marquer comme versé',
    markPaidTitle: 'Le virement est-il parti ?',
    markPaidMessage:
      'Confirmez le versement de {{amount}} à {{name}}, qui recevra une notification.',
    confirmPayment: 'Confirmer le versement',
  },
  en: {
    title: 'Advance request',
    stages: { requested: 'To decide', approved: 'To pay', closed: 'Closed' },
    emptyTitles: {
      requested: 'No requests waiting',
      approved: 'No transfers to make',
      closed: 'No closed advances',
    },
    emptyMessage: 'Temp workers’ requests arrive here as soon as they are sent.',
    hours: 'The week’s hours',
    calculation: 'Calculation on entered hours',
    maximum: 'Maximum',
    covered: 'The approved hours cover this amount.',
    needsFirstHours: 'Approve the week’s hours to grant this advance.',
    needsHours:
      'The hours approved so far allow {{amount}}. Approve the others to grant this advance.',
    notCovered:
      'The week’s hours now allow only {{amount}}. Refuse this request or correct the hours.',
    excess: 'Excess of {{amount}}',
    excessMessage: 'The hours were reduced after the approval. Settle it in payroll.',
    approve: 'Approve {{amount}}',
    approveShort: 'Approve',
    approveWithHours: 'Approve hours and advance',
    refuse: 'Refuse',
    refuseTitle: 'Refuse the advance',
    markPaid: 'Mark as paid',
    markPaidTitle: 'Has the transfer been sent?',
    markPaidMessage: 'Confirm the payment of {{amount}} to {{name}}, who will be notified.',
    confirmPayment: 'Confirm the payment',
  },
});
