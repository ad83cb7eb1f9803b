import { defineCaptures } from '../support/captures';
import { denyPermissions, fillField, getControl, pressButton } from '../support/open-app';
import { overrideResponse } from '../support/override-response';

export const accountsCaptures = defineCaptures('accounts', [
  { name: 'welcome', path: '/welcome' },
  { name: 'sign-in', path: '/sign-in' },
  {
    name: 'sign-in-unreachable',
    path: '/sign-in',
    isState: true,
    async interact(page) {
      await page.route('**/v1/auth/sign-in', (route) => route.abort());
      await fillField(page, 'Adresse e-mail', 'temp@example.com');
      await fillField(page, 'Mot de passe', 'Relais2027');
      await pressButton(page, 'Me connecter');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'sign-up', path: '/sign-up' },
  {
    name: 'sign-up-invalid',
    path: '/sign-up',
    isState: true,
    async interact(page) {
      await fillField(page, 'Prénom', 'Inès');
      await fillField(page, 'Nom', 'Benali');
      await fillField(page, 'Adresse e-mail', 'ines.benali@exemple.fr');
      await fillField(page, 'Mot de passe', 'sanschiffre');
      await fillField(page, 'Téléphone', '06 39 98 41 27');
      await fillField(page, 'Code postal', '6900');
      await pressButton(page, 'Continuer');
    },
  },
  {
    name: 'sign-up-branch-sheet',
    path: '/sign-up',
    interact: (page) => pressButton(page, 'Votre agence, Choisir'),
  },
  {
    name: 'unsaved-changes-sheet',
    path: '/sign-up',
    async interact(page) {
      await fillField(page, 'Prénom', 'Inès');
      await pressButton(page, 'Retour');
    },
  },
  { name: 'forgot-password', path: '/forgot-password' },
  { name: 'reset-password', path: '/reset-password?email=ines.benali@exemple.fr' },
  { name: 'correct-email', account: 'emma', path: '/correct-email' },
  { name: 'verify-email', account: 'emma', path: '/verify-email' },
  { name: 'verify-email-success', account: 'candidate', path: '/verify-email', isState: true },
  { name: 'not-found', account: 'candidate', path: '/unknown' },
  {
    name: 'sign-in-invalid',
    path: '/sign-in',
    isState: true,
    interact: (page) => pressButton(page, 'Me connecter'),
  },
  {
    name: 'forgot-password-invalid',
    path: '/forgot-password',
    isState: true,
    interact: (page) => pressButton(page, 'Recevoir un code'),
  },
  {
    name: 'reset-password-invalid',
    path: '/reset-password?email=ines.benali@exemple.fr',
    isState: true,
    interact: (page) => pressButton(page, 'Changer mon mot de passe'),
  },
  {
    name: 'verify-email-invalid',
    account: 'emma',
    path: '/verify-email',
    isState: true,
    interact: (page) => pressButton(page, 'Confirmer mon adresse'),
  },
  {
    name: 'error-boundary',
    account: 'temp',
    path: '/benefits',
    allowsConsoleErrors: true,
    preparePage: overrideResponse('/benefits', { items: [null] }),
    interact: (page) => page.getByText('Un problème est survenu').waitFor(),
  },
  {
    name: 'error-boundary-exit',
    account: 'temp',
    path: '/benefits',
    isState: true,
    allowsConsoleErrors: true,
    preparePage: overrideResponse('/benefits', { items: [null] }),
    async interact(page) {
      await pressButton(page, 'Retour à l’accueil');
      await page.getByText('Bonjour Malik').waitFor();
    },
  },
]);

export const profileCaptures = defineCaptures('profile', [
  { name: 'profile-setup', account: 'candidate', path: '/profile-setup' },
  { name: 'profile', account: 'candidate', path: '/profile', hasQueryStates: true },
  { name: 'profile-long-names', account: 'marie', path: '/profile', isState: true },
  {
    name: 'job-sheet',
    account: 'candidate',
    path: '/profile-setup',
    interact: (page) => pressButton(page, 'Ajouter un métier'),
  },
  {
    name: 'sector-sheet',
    account: 'candidate',
    path: '/profile-setup',
    interact: (page) => pressButton(page, /^Secteurs/),
  },
  {
    name: 'commune-sheet',
    account: 'candidate',
    path: '/profile-setup',
    async interact(page) {
      await pressButton(page, /^Ville/);
      await page.getByRole('searchbox').fill('st etienne');
      await getControl(page, 'button', 'Saint-Étienne (42)').waitFor();
    },
  },
  { name: 'contact-details', account: 'candidate', path: '/profile/contact-details' },
  {
    name: 'branch',
    route: '/branches/[id]',
    account: 'candidate',
    path: ({ user }) => `/branches/${user.branchId}`,
    hasQueryStates: true,
  },
  { name: 'notifications', account: 'temp', path: '/notifications', hasQueryStates: true },
  { name: 'notifications-empty', account: 'emma', path: '/notifications', isState: true },
  { name: 'staff-menu', account: 'administrator', path: '/staff/menu' },
  {
    name: 'availability-sheet',
    account: 'candidate',
    path: '/profile-setup',
    isState: true,
    interact: (page) => pressButton(page, /^Disponibilité/),
  },
  {
    name: 'location-denied',
    account: 'emma',
    path: '/profile',
    isState: true,
    async interact(page) {
      await denyPermissions(page);
      await getControl(page, 'switch', /^Offres près de moi/).click();
      await getControl(page, 'button', /^Position indisponible/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'contact-details-invalid',
    account: 'marie',
    path: '/profile/contact-details',
    isState: true,
    async interact(page) {
      await fillField(page, 'Téléphone', '06 39');
      await pressButton(page, 'Enregistrer');
    },
  },
]);
