import { defineCaptures } from '../support/captures';
import { pressButton } from '../support/open-app';

const path = '/monthly-summary';

export const monthlySummaryCaptures = defineCaptures('monthly-summary', [
  { name: 'month', account: 'temp', path, hasQueryStates: true },
  {
    name: 'unapproved-hours',
    account: 'lea',
    path,
    isState: true,
    interact: (page) => pressButton(page, 'Mois suivant'),
  },
  { name: 'long-names', account: 'marie', path, isState: true },
  { name: 'empty', account: 'paul', path, isState: true },
]);
