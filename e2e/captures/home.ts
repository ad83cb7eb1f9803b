import { captureScreens } from '../support/capture-screens';
import { getControl, pressButton } from '../support/open-app';

async function getPersonId({ client }, query) {
  return (await client.listPeople({ query: { query } })).items[0].id;
}

const getMalikPath = async (session) =>
  `/staff/people?selectedId=${await getPersonId(session, 'Malik')}`;

captureScreens('home', [
  { name: 'candidate', account: 'candidate', path: '/', hasQueryStates: true },
  { name: 'candidate-new', account: 'emma', path: '/', isState: true },
  { name: 'candidate-ready', account: 'julien', path: '/', isState: true },
  { name: 'worker', account: 'temp', path: '/' },
  { name: 'worker-long-names', account: 'marie', path: '/', isState: true },
  { name: 'worker-planned', account: 'paul', path: '/', isState: true },
  {
    name: 'update-required',
    path: '/update-required',
    isState: true,
    preparePage: (page) =>
      page.route('**/v1/config', async (route) => {
        const response = await route.fetch();
        await route.fulfill({
          response,
          json: { ...(await response.json()), minimumAppVersion: '99.0.0' },
        });
      }),
    interact: (page) => getControl(page, 'button', 'Mettre à jour').waitFor(),
  },
]);

captureScreens('today', [
  { name: 'today', account: 'staff', path: '/staff', hasQueryStates: true },
  { name: 'today-empty', account: 'otherBranchStaff', path: '/staff', isState: true },
]);

captureScreens('people', [
  { name: 'people', account: 'staff', path: getMalikPath, hasQueryStates: true },
  {
    name: 'person',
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
