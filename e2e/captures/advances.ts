import { defineCaptures } from '../support/captures';
import { fillField, pressButton } from '../support/open-app';

function defineAdvancePath(status) {
  return async ({ client }) => {
    const { items } = await client.listAdvances({ query: {} });
    return `/advances/${items.find((advance) => advance.status === status).id}`;
  };
}

export const advancesCaptures = defineCaptures('advances', [
  { name: 'request', account: 'temp', path: '/advances/new', hasQueryStates: true },
  {
    name: 'request-too-high',
    account: 'temp',
    path: '/advances/new',
    isState: true,
    interact: (page) => fillField(page, 'Montant en euros', '200'),
  },
  { name: 'request-open', account: 'marie', path: '/advances/new', isState: true },
  { name: 'request-no-assignment', account: 'paul', path: '/advances/new', isState: true },
  {
    name: 'sent',
    account: 'karim',
    path: '/advances/new',
    async interact(page) {
      await pressButton(page, /^Demander 150/);
      await page.getByText('Demande envoyée').waitFor();
    },
  },
  { name: 'tab', hasQueryStates: true, account: 'temp', path: '/pay?tab=advances' },
  { name: 'tab-approved', account: 'marie', path: '/pay?tab=advances', isState: true },
  { name: 'tab-requested', account: 'nabil', path: '/pay?tab=advances', isState: true },
  { name: 'tab-empty', account: 'paul', path: '/pay?tab=advances', isState: true },
  {
    name: 'status',
    route: '/advances/[id]',
    hasQueryStates: true,
    account: 'lea',
    path: defineAdvancePath('requested'),
  },
  { name: 'status-refused', account: 'temp', path: defineAdvancePath('refused'), isState: true },
  {
    name: 'cancel-sheet',
    account: 'lea',
    path: defineAdvancePath('requested'),
    isState: true,
    interact: (page) => pressButton(page, 'Annuler ma demande'),
  },
]);

export const advancesStaffCaptures = defineCaptures('advances-staff', [
  { name: 'queue', hasQueryStates: true, account: 'staff', path: '/staff/advances' },
  {
    name: 'review',
    route: '/staff/advances/[id]',
    hasQueryStates: true,
    account: 'staff',
    async path({ client }) {
      const { items } = await client.listStaffAdvances({ query: { stage: 'requested' } });
      return `/staff/advances/${items[1].id}`;
    },
  },
  { name: 'excess', account: 'staff', path: '/staff/advances?stage=closed', isState: true },
  {
    name: 'empty',
    account: 'otherBranchStaff',
    path: '/staff/advances?stage=approved',
    isState: true,
  },
  {
    name: 'refusal-sheet',
    account: 'staff',
    path: '/staff/advances',
    isState: true,
    interact: (page) => pressButton(page, 'Refuser'),
  },
  {
    name: 'payment-sheet',
    account: 'staff',
    path: '/staff/advances?stage=approved',
    isState: true,
    interact: (page) => pressButton(page, 'Marquer comme versé'),
  },
]);
