import { defineCaptures } from '../support/captures';
import { fillField, getControl, pressButton, signInDemoAccount } from '../support/open-app';

function defineAssignmentPath(prefix, status) {
  return async ({ client }) => {
    const { items } = await client.listAssignments({ query: {} });
    return prefix + items.find((assignment) => assignment.status === status).id;
  };
}

function defineStaffPath(prefix, account, status) {
  return async () => defineAssignmentPath(prefix, status)(await signInDemoAccount(account));
}

async function pickDate(page, label, date) {
  await pressButton(page, `${label}, Choisir`);
  await page.getByLabel(label, { exact: true }).last().fill(date);
  await pressButton(page, 'Valider');
}

const getEvaluationPath = defineAssignmentPath('/evaluations/new?assignmentId=', 'ended');
const getPlannedStaffPath = defineStaffPath('/staff/assignments/', 'temp', 'planned');

export const assignmentsCaptures = defineCaptures('assignments', [
  { name: 'list', account: 'temp', path: '/assignments', hasQueryStates: true },
  { name: 'list-long-names', account: 'marie', path: '/assignments', isState: true },
  { name: 'list-ending', account: 'lea', path: '/assignments', isState: true },
  {
    name: 'detail',
    route: '/assignments/[id]',
    hasQueryStates: true,
    account: 'temp',
    path: defineAssignmentPath('/assignments/', 'active'),
  },
  {
    name: 'detail-evaluated',
    account: 'marie',
    path: defineAssignmentPath('/assignments/', 'ended'),
    isState: true,
  },
  {
    name: 'evaluation',
    route: '/evaluations/new',
    hasQueryStates: true,
    account: 'temp',
    path: getEvaluationPath,
    async interact(page) {
      for (const star of await page.getByRole('radio', { name: /4 sur 5/ }).all())
        await star.click();
      await fillField(
        page,
        'Commentaire (facultatif)',
        'Équipe accueillante et consignes claires.',
      );
    },
  },
  {
    name: 'evaluation-invalid',
    account: 'temp',
    path: getEvaluationPath,
    isState: true,
    interact: (page) => pressButton(page, 'Envoyer mon évaluation'),
  },
  { name: 'evaluation-closed', account: 'lea', path: getEvaluationPath, isState: true },
]);

export const assignmentsStaffCaptures = defineCaptures('assignments-staff', [
  { name: 'list', hasQueryStates: true, account: 'staff', path: '/staff/assignments' },
  { name: 'new', account: 'staff', path: '/staff/assignments/new' },
  {
    name: 'new-invalid',
    account: 'staff',
    path: '/staff/assignments/new',
    isState: true,
    async interact(page) {
      await fillField(page, /Taux horaire/, '12');
      await pressButton(page, 'Créer la mission');
    },
  },
  {
    name: 'edit',
    account: 'staff',
    path: defineStaffPath('/staff/assignments/edit?id=', 'temp', 'active'),
    route: '/staff/assignments/edit',
  },
  {
    name: 'detail',
    account: 'staff',
    path: defineStaffPath('/staff/assignments/', 'marie', 'active'),
    route: '/staff/assignments/[id]',
    hasQueryStates: true,
  },
  {
    name: 'cancel-sheet',
    account: 'staff',
    path: getPlannedStaffPath,
    isState: true,
    interact: (page) => pressButton(page, 'Annuler la mission'),
  },
  {
    name: 'end-early-sheet',
    account: 'staff',
    path: getPlannedStaffPath,
    isState: true,
    interact: (page) => pressButton(page, 'Avancer la fin'),
  },
  {
    name: 'extension-warning',
    account: 'staff',
    path: getPlannedStaffPath,
    isState: true,
    async interact(page) {
      await pressButton(page, 'Prolonger la mission');
      await pickDate(page, 'Nouveau dernier jour', '2027-12-31');
      await pressButton(page, 'Enregistrer et prévenir');
      await getControl(page, 'button', 'Continuer quand même').waitFor();
    },
  },
  { name: 'evaluations', hasQueryStates: true, account: 'staff', path: '/staff/evaluations' },
  {
    name: 'client-evaluations',
    hasQueryStates: true,
    account: 'staff',
    path: '/staff/evaluations/cartonnages-valdor',
  },
  {
    name: 'evaluations-empty',
    account: 'otherBranchStaff',
    path: '/staff/evaluations',
    isState: true,
  },
]);
