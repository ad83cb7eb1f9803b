import { captureScreens } from '../support/capture-screens';
import { pressButton, VIEWPORTS } from '../support/open-app';

const PHONE_STATE = { isState: true, contextOptions: { viewport: VIEWPORTS.phone } };

captureScreens('staff-deletion', [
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
    ...PHONE_STATE,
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
  return { name, account: 'administrator', path, ...options };
}

function createButtonState(buttonName) {
  return {
    isState: true,
    interact: (page) => page.getByRole('button', { name: buttonName }).first().click(),
  };
}

captureScreens('administration', [
  createCapture('staff', '', { hasQueryStates: true }),
  createCapture('staff-member', '/staff/:userId', PHONE_STATE),
  createCapture('staff-edit', '/staff/:userId/edit', PHONE_STATE),
  createCapture('deactivation-sheet', '', createButtonState('Désactiver l’accès')),
  createCapture('invitation', '/staff/new'),
  createCapture('invitation-invalid', '/staff/new', createButtonState('Envoyer l’invitation')),
  createCapture('branches', '?tab=branches', { isState: true }),
  createCapture('branch', '/branches/:branchId', PHONE_STATE),
  createCapture('branch-new', '/branches/new', createButtonState('Enregistrer')),
  createCapture('branch-edit', '/branches/:branchId/edit'),
  createCapture('workers', '?tab=workers'),
  createCapture('worker', '?tab=workers', {
    ...PHONE_STATE,
    ...createButtonState('Andrianampoinimerina'),
  }),
  createCapture('move-sheet', '?tab=workers', createButtonState('Changer d’agence')),
  createCapture('audit', '/audit'),
  createCapture('audit-actor', '/audit?actorId=:userId', PHONE_STATE),
  createCapture('audit-empty', '/audit?subjectUserId=:userId', PHONE_STATE),
  createCapture('audit-sheet', '/audit?actorId=:userId', createButtonState('Invitation envoyée')),
]);
