import { defineCaptures } from '../support/captures';
import { getControl, pressButton } from '../support/open-app';
import { overrideResponse } from '../support/override-response';

async function getPersonId({ client }, query) {
  return (await client.listPeople({ query: { query } })).items[0].id;
}

const getMalikPath = async (session) =>
  `/staff/people?selectedId=${await getPersonId(session, 'Malik')}`;

export const homeCaptures = defineCaptures('home', [
  { name: 'candidate', account: 'candidate', path: '/', hasQueryStates: true },
  { name: 'candidate-new', account: 'emma', path: '/', isState: true },
  { name: 'candidate-ready', account: 'julien', path: '/', isState: true },
  { name: 'worker', account: 'temp', path: '/', hasQueryStates: true },
  { name: 'worker-long-names', account: 'marie', path: '/start' },
  { name: 'worker-planned', account: 'paul', path: '/', isState: true },
  {
    name: 'update-required',
    path: '/update-required',
    preparePage: overrideResponse('/config', { minimumAppVersion: '99.0.0' }),
    interact: (page) => getControl(page, 'button', 'Mettre à jour').waitFor(),
  },
]);

export const todayCaptures = defineCaptures('today', [
  { name: 'today', account: 'staff', path: '/staff', hasQueryStates: true },
  { name: 'today-empty', account: 'otherBranchStaff', path: '/staff', isState: true },
  {
    name: 'advance-sheet',
    account: 'staff',
    path: '/staff',
    isState: true,
    interact: (page) => pressButton(page, /^Accorder, Léa/),
  },
]);

export const peopleCaptures = defineCaptures('people', [
  {
    name: 'people',
    route: '/staff/people',
    account: 'staff',
    path: getMalikPath,
    hasQueryStates: true,
  },
  {
    name: 'person',
    route: '/staff/people/[id]',
    hasQueryStates: true,
    account: 'staff',
    path: async (session) => `/staff/people/${await getPersonId(session, 'Marie')}`,
  },
  ...Object.entries({
    documents: 'Dossier',
    applications: 'Candidatures',
    assignments: 'Missions',
    hours: 'Heures',
    advances: 'Acomptes',
    pay: 'Paie',
  }).map(([name, label]) => ({
    name: `person-${name}`,
    account: 'staff',
    path: getMalikPath,
    isState: true,
    interact: (page) => getControl(page, 'tab', label).click(),
  })),
  {
    name: 'payroll-number-sheet',
    account: 'staff',
    path: getMalikPath,
    isState: true,
    interact: (page) => pressButton(page, /^Matricule/),
  },
  {
    name: 'people-empty',
    account: 'staff',
    path: '/staff/people',
    isState: true,
    async interact(page) {
      await page.getByRole('searchbox').fill('Zoé');
      await page.getByText('Personne ne correspond').waitFor();
    },
  },
]);
