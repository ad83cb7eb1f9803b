import { defineCaptures } from '../support/captures';
import { pressButton, signInDemoAccount, VIEWPORTS } from '../support/open-app';

const PHONE_STATE = { isState: true, viewport: VIEWPORTS.phone };

export const staffDeletionCaptures = defineCaptures('staff-deletion', [
  { name: 'queue', account: 'staff', path: '/staff/deletion-requests', hasQueryStates: true },
  { name: 'empty', account: 'otherBranchStaff', path: '/staff/deletion-requests', isState: true },
  {
    name: 'purged',
    account: 'staff',
    path: '/staff/deletion-requests?stage=purged',
    isState: true,
  },
  {
    name: 'unsettled',
    account: 'staff',
    route: '/staff/deletion-requests/[id]',
    hasQueryStates: true,
    path: async ({ client }) =>
      `/staff/deletion-requests/${(await client.listDeletionRequests({ query: {} })).items.at(-1).id}`,
  },
  {
    name: 'purge-sheet',
    account: 'staff',
    path: '/staff/deletion-requests',
    isState: true,
    interact: (page) => pressButton(page, 'Effacer maintenant'),
  },
]);

/** `:userId` and `:branchId` in `subpath` are the administrator's. */
function createCapture(name, subpath, options = {}) {
  const path = ({ user }) =>
    `/staff/administration${subpath}`
      .replace(':userId', user.id)
      .replace(':branchId', user.branchId);
  const route = `/staff/administration${subpath.split('?')[0].replace(/:\w+/, '[id]')}`;
  return { name, account: 'administrator', path, route, ...options };
}

function createButtonState(buttonName) {
  return {
    isState: true,
    interact: (page) => page.getByRole('button', { name: buttonName }).first().click(),
  };
}

export const administrationCaptures = defineCaptures('administration', [
  createCapture('staff', '', { hasQueryStates: true }),
  createCapture('staff-member', '/staff/:userId', { hasQueryStates: true }),
  createCapture('staff-edit', '/staff/:userId/edit'),
  createCapture('deactivation-sheet', '', createButtonState('Désactiver l’accès')),
  createCapture('invitation', '/staff/new'),
  createCapture('invitation-invalid', '/staff/new', createButtonState('Envoyer l’invitation')),
  createCapture('branches', '?tab=branches', { isState: true }),
  createCapture('branch', '/branches/:branchId', { hasQueryStates: true }),
  createCapture('branch-new', '/branches/new'),
  createCapture('branch-new-invalid', '/branches/new', createButtonState('Enregistrer')),
  createCapture('branch-edit', '/branches/:branchId/edit'),
  createCapture('workers', '?tab=workers'),
  createCapture('worker', '/workers/:userId', {
    path: async () => `/staff/administration/workers/${(await signInDemoAccount('marie')).user.id}`,
    hasQueryStates: true,
  }),
  createCapture('move-sheet', '?tab=workers', createButtonState('Changer d’agence')),
  createCapture('audit', '/audit', { hasQueryStates: true }),
  createCapture('audit-actor', '/audit?actorId=:userId', PHONE_STATE),
  createCapture('audit-empty', '/audit?subjectUserId=:userId', PHONE_STATE),
  createCapture('audit-sheet', '/audit?actorId=:userId', createButtonState('Invitation envoyée')),
  createCapture('permission-denied', '', { account: 'staff', isState: true }),
]);
