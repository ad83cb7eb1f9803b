import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { fillField, pressButton, pressControl, selectOption } from '../user-actions';

async function openAdministration(subpath = '') {
  await renderApp({
    user: await server.createAdministrator(),
    path: `/staff/administration${subpath}`,
  });
}

async function submitCredentials({ email, password }) {
  await renderApp({ path: '/sign-in' });
  await fillField('Adresse e-mail', email);
  await fillField('Mot de passe', password);
  await pressButton('Me connecter');
}

describe('staff sign-in', () => {
  beforeEach(() => {
    server.testServer.config.isStaffTotpRequired = true;
  });

  it('enrols with the displayed key at the first sign-in', async () => {
    await submitCredentials(await server.createStaff());
    const key = (await screen.findByText(/^([A-Z2-7]{4}\s?){8}$/)).props.children;

    await fillField('Code à 6 chiffres', server.generateTotpCode(key));
    await pressButton('Activer et me connecter');

    expect(await screen.findByRole('tab', { name: /Menu/ })).toBeOnTheScreen();
  });

  it('asks an enrolled staff member for a code, and reports an expired one', async () => {
    const staff = await server.createStaff();
    const expiredCode = server.generateTotpCode(await server.enrolTotp(staff));
    server.testServer.clock.advanceTime({ minutes: 5 });
    await submitCredentials(staff);

    await fillField('Code à 6 chiffres', expiredCode);
    await pressButton('Valider le code');

    expect(await screen.findByText(/Ce code est incorrect ou a déjà servi/)).toBeOnTheScreen();
  });

  it('accepts an invitation with its code', async () => {
    const { email } = await server.inviteStaffMember(await server.createAdministrator());
    await renderApp({ path: '/sign-in' });

    await pressControl(/button|link/, 'J’ai reçu une invitation');
    await fillField('Code à 6 chiffres', (await server.getEmailedCode(email)).code);
    await fillField('Adresse e-mail', email);
    await fillField('Nouveau mot de passe', 'Bienvenue2027');
    await pressButton('Activer mon accès');

    expect(await screen.findByText(/Votre accès est activé/)).toBeOnTheScreen();
  });
});

describe('administration', () => {
  it('emails an invitation', async () => {
    await openAdministration();

    await pressButton('Inviter dans l’équipe');
    await fillField('Prénom', 'Nora');
    await fillField('Nom', 'Blanc');
    await fillField('Adresse e-mail', ' Nora@Example.com');
    await pressButton('Envoyer l’invitation');

    await screen.findByText('Invitation en attente');
    expect(await server.getSentMails('nora@example.com')).toHaveLength(1);
  });

  it('adds a staff member to a second branch', async () => {
    const staff = await server.createStaff();
    await server.createBranch({ name: 'Vienne' });
    await openAdministration(`/staff/${staff.id}`);

    await pressButton('Modifier');
    await screen.findByLabelText('Retirer Lyon Part-Dieu');
    await selectOption('Ajouter une agence', /^Vienne/);
    await pressButton('Enregistrer');

    expect(await screen.findByText('Lyon Part-Dieu, Vienne')).toBeOnTheScreen();
  });

  it('shows a deactivation in the audit log of that account', async () => {
    await openAdministration(`/staff/${(await server.createStaff()).id}`);

    await pressButton('Désactiver l’accès');
    await pressButton('Désactiver l’accès');
    await screen.findByText('Réactiver l’accès');
    await pressButton('Actions sur ce compte');

    expect(await screen.findByText('Accès désactivé · Camille Roux')).toBeOnTheScreen();
  });

  it('explains why the last administrator stays active', async () => {
    await openAdministration();

    await pressButton(/Antoine Mercier/);
    await pressButton('Désactiver l’accès');
    await pressButton('Désactiver l’accès');

    expect(await screen.findByText(/Il doit rester un compte administrateur/)).toBeOnTheScreen();
  });

  it('moves an opening period from Monday to Saturday', async () => {
    await openAdministration(`/branches/${server.DEFAULT_BRANCH_ID}`);

    await pressButton('Modifier');
    await pressButton('Retirer cette plage du lundi');
    await pressButton('Ajouter une plage le samedi');
    await pressButton('Enregistrer');
    await screen.findByText('Agence enregistrée.');

    const { openingHours } = await server
      .createClient()
      .getBranch({ params: { id: server.DEFAULT_BRANCH_ID } });
    expect(openingHours.map(({ isoWeekday }) => isoWeekday).join()).toBe('2,3,4,5,6');
  });

  it('moves a candidate to another branch', async () => {
    const candidate = await server.createCandidate();
    const branch = await server.createBranch({ name: 'Vienne' });
    await openAdministration('?tab=workers');
    await screen.findByText('Lyon Part-Dieu');

    await pressButton(/Inès Benali/);
    await pressButton('Changer d’agence');
    await selectOption('Nouvelle agence', /^Vienne/);
    await pressButton('Transférer le dossier');

    await waitFor(async () => expect((await candidate.client.getMe()).branchId).toBe(branch.id));
  });
});
