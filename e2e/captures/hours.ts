import { defineCaptures } from '../support/captures';
import { pressButton, signInDemoAccount } from '../support/open-app';

async function getKarimTimesheetPath() {
  return `/staff/time-entries/${(await signInDemoAccount('karim')).user.id}`;
}

export const hoursCaptures = defineCaptures('hours', [
  { name: 'week', account: 'temp', path: '/hours', hasQueryStates: true },
  { name: 'correction', account: 'temp', path: '/hours?date=2026-12-31', isState: true },
  { name: 'over-limit', account: 'karim', path: '/hours', isState: true },
  { name: 'night', account: 'nabil', path: '/hours', isState: true },
  { name: 'empty', account: 'paul', path: '/hours', isState: true },
  {
    name: 'queued',
    account: 'temp',
    path: '/hours',
    isState: true,
    async interact(page) {
      await page.context().setOffline(true);
      await pressButton(page, /^Confirmer/);
      await page.getByText('En attente d’envoi').waitFor();
    },
  },
  {
    name: 'entry-sheet',
    account: 'nabil',
    path: '/hours',
    interact: (page) => pressButton(page, 'Saisir mes heures du jour'),
  },
  {
    name: 'edit-sheet',
    account: 'karim',
    path: '/hours',
    isState: true,
    interact: (page) => pressButton(page, /19:30/),
  },
  {
    name: 'delete-sheet',
    account: 'karim',
    path: '/hours',
    isState: true,
    async interact(page) {
      await pressButton(page, /19:30/);
      await pressButton(page, 'Supprimer ces heures');
    },
  },
]);

export const hoursStaffCaptures = defineCaptures('hours-staff', [
  { name: 'queue', hasQueryStates: true, account: 'staff', path: '/staff/time-entries' },
  {
    name: 'timesheet',
    route: '/staff/time-entries/[id]',
    hasQueryStates: true,
    account: 'staff',
    path: getKarimTimesheetPath,
  },
  {
    name: 'bulk-sheet',
    account: 'staff',
    path: '/staff/time-entries',
    isState: true,
    interact: (page) => pressButton(page, 'Valider en lot'),
  },
  {
    name: 'correction-sheet',
    account: 'staff',
    path: getKarimTimesheetPath,
    isState: true,
    interact: (page) => pressButton(page, /19:30/),
  },
  {
    name: 'entry-sheet',
    account: 'staff',
    path: getKarimTimesheetPath,
    isState: true,
    interact: (page) => pressButton(page, 'Saisir des heures'),
  },
  {
    name: 'refusal-invalid',
    account: 'staff',
    path: getKarimTimesheetPath,
    isState: true,
    async interact(page) {
      await pressButton(page, /19:30/);
      await pressButton(page, 'Refuser ces heures');
      await pressButton(page, 'Refuser et prévenir');
    },
  },
]);
