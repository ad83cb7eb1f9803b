import { captureScreens } from '../support/capture-screens';
import { fillField, getControl, pressButton, signInDemoAccount } from '../support/open-app';

const SETTINGS_STATE = { account: 'temp', path: '/settings', isState: true };

async function addSecondDevice() {
  await signInDemoAccount('hugo');
  return '/settings/devices';
}

captureScreens('settings', [
  { name: 'worker', account: 'temp', path: '/settings' },
  {
    name: 'worker-end',
    ...SETTINGS_STATE,
    interact: (page) => getControl(page, 'button', 'Me déconnecter').scrollIntoViewIfNeeded(),
  },
  { name: 'staff', ...SETTINGS_STATE, account: 'staff' },
  { name: 'language', ...SETTINGS_STATE, interact: (page) => pressButton(page, /^Langue/) },
  { name: 'appearance', ...SETTINGS_STATE, interact: (page) => pressButton(page, /^Apparence/) },
  { name: 'password', account: 'temp', path: '/settings/password' },
  { name: 'devices', account: 'hugo', path: addSecondDevice, hasQueryStates: true },
  {
    name: 'device-sheet',
    account: 'hugo',
    path: addSecondDevice,
    isState: true,
    interact: (page) => page.getByLabel('Déconnecter Chromium').first().click(),
  },
  { name: 'privacy', account: 'temp', path: '/settings/privacy' },
  {
    name: 'locked',
    ...SETTINGS_STATE,
    async interact(page) {
      page.once('dialog', (dialog) => dialog.accept());
      await getControl(page, 'switch', /^Verrouiller/).click();
      await page.getByRole('switch', { name: /^Verrouiller/, checked: true }).waitFor();
      await page.reload();
      await getControl(page, 'button', 'Déverrouiller').waitFor();
    },
  },
  {
    name: 'deletion-sheet',
    account: 'temp',
    path: '/settings',
    interact: (page) => pressButton(page, 'Supprimer mes données'),
  },
  { name: 'deletion', account: 'temp', path: '/settings/deletion' },
  { name: 'deletion-pending', account: 'elodie', path: '/' },
]);

async function submitStaffCredentials(page) {
  await fillField(page, 'Adresse e-mail', 'staff.other@example.com');
  await page.getByLabel('Mot de passe', { exact: true }).fill('Relais2027');
  await pressButton(page, 'Me connecter');
  await getControl(page, 'textbox', 'Code à 6 chiffres').waitFor();
}

/** The dev server requires no second factor, so the production answer is injected. */
function createTotpCapture(name, code) {
  const json = { status: 401, code, title: 'Unauthorized', detail: 'totpCode is required' };
  const response = { status: 401, json, headers: { 'access-control-allow-origin': '*' } };
  return {
    name,
    path: '/sign-in',
    preparePage: (page) => page.route('**/v1/auth/sign-in', (route) => route.fulfill(response)),
    interact: submitStaffCredentials,
  };
}

captureScreens('staff-sign-in', [
  createTotpCapture('enrolment', 'totp_enrolment_required'),
  createTotpCapture('code', 'totp_required'),
  { name: 'invitation', path: '/accept-invitation' },
]);
