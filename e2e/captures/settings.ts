import { defineCaptures } from '../support/captures';
import { fillField, getControl, pressButton, signInDemoAccount } from '../support/open-app';

const SETTINGS_STATE = { account: 'temp', path: '/settings', isState: true };

async function addSecondDevice() {
  await signInDemoAccount('hugo');
  return '/settings/devices';
}

export const settingsCaptures = defineCaptures('settings', [
  { name: 'worker', hasQueryStates: true, account: 'temp', path: '/settings' },
  {
    name: 'worker-end',
    ...SETTINGS_STATE,
    interact: (page) => getControl(page, 'button', 'Me déconnecter').scrollIntoViewIfNeeded(),
  },
  { name: 'staff', ...SETTINGS_STATE, account: 'staff' },
  { name: 'language', ...SETTINGS_STATE, interact: (page) => pressButton(page, /^Langue/) },
  { name: 'appearance', ...SETTINGS_STATE, interact: (page) => pressButton(page, /^Apparence/) },
  { name: 'password', account: 'temp', path: '/settings/password' },
  {
    name: 'devices',
    route: '/settings/devices',
    account: 'hugo',
    path: addSecondDevice,
    hasQueryStates: true,
  },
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
  { name: 'deletion-pending', account: 'elodie', path: '/deletion-pending' },
  {
    name: 'password-invalid',
    account: 'temp',
    path: '/settings/password',
    isState: true,
    interact: (page) => pressButton(page, 'Enregistrer'),
  },
  {
    name: 'deletion-invalid',
    account: 'temp',
    path: '/settings/deletion',
    isState: true,
    interact: (page) => pressButton(page, 'Confirmer la suppression'),
  },
  { name: 'long-names', ...SETTINGS_STATE, account: 'marie' },
  {
    name: 'push-denied',
    ...SETTINGS_STATE,
    preparePage: (page) =>
      page.evaluate(() => localStorage.setItem('preview-push-permission', 'denied')),
    interact: (page) => page.getByText('Notifications désactivées').waitFor(),
  },
  {
    name: 'sign-out-sheet',
    account: 'nabil',
    path: '/messages',
    isState: true,
    async interact(page) {
      await page.context().setOffline(true);
      await fillField(page, 'Votre message', 'Je passe demain.');
      await pressButton(page, 'Envoyer');
      await getControl(page, 'tab', 'Accueil').click();
      await pressButton(page, /réglages/i);
      await pressButton(page, 'Me déconnecter');
    },
  },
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

export const staffSignInCaptures = defineCaptures('staff-sign-in', [
  createTotpCapture('enrolment', 'totp_enrolment_required'),
  createTotpCapture('code', 'totp_required'),
  { name: 'invitation', path: '/accept-invitation' },
  {
    name: 'invitation-invalid',
    path: '/accept-invitation',
    isState: true,
    interact: (page) => pressButton(page, 'Activer mon accès'),
  },
]);
