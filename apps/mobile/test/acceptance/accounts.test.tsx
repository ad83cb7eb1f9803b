import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/create-fake-device';
import { renderApp } from '../render-app';
import { fillField, pressButton, pressControl, selectOption } from '../user-actions';

async function submitSignUp({ postcode = '69003', device } = {}) {
  await renderApp({ device });
  await pressButton('Créer mon compte');
  await fillField('Prénom', 'Inès');
  await fillField('Nom', 'Benali');
  await fillField('Adresse e-mail', 'ines@example.com');
  await fillField('Mot de passe', 'Relais2027');
  await fillField('Téléphone', '06 12 34 56 78');
  await fillField('Code postal', postcode);
  await screen.findByText('Choisir');
  await selectOption('Votre agence', /Lyon Part-Dieu/);
  await pressControl('checkbox', /J’accepte/);
  await pressButton('Continuer');
}

async function submitSignIn({ email, password }) {
  await fillField('Adresse e-mail', email);
  await fillField('Mot de passe', password);
  await pressButton('Me connecter');
}

describe('sign-up', () => {
  it('AC1: sends the verification email and opens Profile setup for a candidate', async () => {
    await submitSignUp();

    expect(await screen.findByText('Que cherchez-vous ?')).toBeOnTheScreen();
    expect(await server.getSentMails('ines@example.com')).toHaveLength(1);
    const { user } = await server
      .createClient()
      .signIn({ body: { email: 'ines@example.com', password: 'Relais2027' } });
    expect(user.role).toBe('candidate');
  });

  it('opens the shared offer that started the app', async () => {
    const device = createFakeDevice();
    device.links.launchUrl = `relais://offers/${(await server.createOffer()).id}`;

    await submitSignUp({ device });

    expect(await screen.findByRole('button', { name: 'Postuler' })).toBeOnTheScreen();
  });

  it('names the missing digit beside the password', async () => {
    await renderApp({ path: '/sign-up' });

    await fillField('Mot de passe', 'sanschiffre');

    expect(
      await screen.findByRole('alert', { name: 'Ajoutez au moins un chiffre.' }),
    ).toBeOnTheScreen();
  });

  it('keeps the input when the email is taken', async () => {
    await server.createCandidate({ email: 'ines@example.com' });

    await submitSignUp();

    await screen.findByText('Un compte existe déjà avec cette adresse.');
    expect(screen.getByLabelText('Téléphone')).toHaveDisplayValue('06 12 34 56 78');
  });

  it('asks before leaving a filled form', async () => {
    await renderApp({ path: '/sign-up' });
    await fillField('Prénom', 'Inès');

    await pressButton('Retour');

    expect(await screen.findByText('Quitter sans enregistrer ?')).toBeOnTheScreen();
  });

  it('offers the communes of an ambiguous postcode in Profile setup', async () => {
    await submitSignUp({ postcode: '01400' });

    await pressButton('Ville, Choisir');

    expect(await screen.findByText('Châtillon-sur-Chalaronne (01)')).toBeOnTheScreen();
  });

  it('opens Home after Profile setup', async () => {
    await submitSignUp();

    await pressButton('Enregistrer mon profil');

    expect(await screen.findByText('Bonjour Inès')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('opens the staff area for staff', async () => {
    await renderApp({ path: '/sign-in' });

    await submitSignIn(await server.createStaff());

    expect(
      await screen.findByRole('tab', { name: 'Aujourd’hui', selected: true }),
    ).toBeOnTheScreen();
  });

  it('succeeds on retry after the server was unreachable', async () => {
    const device = await renderApp({ path: '/sign-in' });
    device.network.setServerReachable(false);
    await submitSignIn(await server.createCandidate());
    await screen.findByText('Le service ne répond pas');

    device.network.setServerReachable(true);
    await pressButton('Réessayer');

    expect(await screen.findByText('Bonjour Inès')).toBeOnTheScreen();
  });

  it('accepts a password that was reset with the emailed code', async () => {
    const { email } = await server.createCandidate();
    await renderApp({ path: '/forgot-password' });
    await fillField('Adresse e-mail', email);
    await pressButton('Recevoir un code');
    await fillField('Nouveau mot de passe', 'Nouveau2027');
    await fillField('Code à 6 chiffres', (await server.getEmailedCode(email)).code);
    await pressButton('Changer mon mot de passe');
    await screen.findByText('Ravis de vous revoir');

    await submitSignIn({ email, password: 'Nouveau2027' });

    expect(await screen.findByText('Bonjour Inès')).toBeOnTheScreen();
  });
});

describe('authSession', () => {
  it('refreshes an expired access token', async () => {
    const user = await server.createCandidate();
    server.testServer.clock.advanceTime({ days: 1 });

    await renderApp({ user, path: '/notifications' });

    expect(await screen.findByText('Rien de nouveau')).toBeOnTheScreen();
  });

  it('returns to Welcome when the server revokes it', async () => {
    const user = await server.createCandidate();
    await renderApp({ user });

    await user.client.signOut({ body: user.authResult });

    expect(await screen.findByText('Votre session a pris fin')).toBeOnTheScreen();
  });

  it('is revoked on the server once an offline sign-out has a connection', async () => {
    const user = await server.createCandidate();
    const device = await renderApp({ user, path: '/settings' });
    device.network.setOnline(false);
    await pressButton('Me déconnecter');
    await screen.findByText('Créer mon compte');

    device.network.setOnline(true);

    await waitFor(() => expect(user.client.getMe()).rejects.toMatchObject({ status: 401 }));
  });
});

describe('navigation', () => {
  it('sends a candidate from a staff route to Home', async () => {
    await renderApp({ user: await server.createCandidate(), path: '/staff/menu' });

    expect(await screen.findByRole('tab', { name: 'Accueil', selected: true })).toBeOnTheScreen();
  });

  it('leads staff from an unknown route to Today', async () => {
    await renderApp({ user: await server.createStaff(), path: '/unknown' });

    await pressButton('Retour à l’accueil');

    expect(await screen.findByText('Bonjour Camille')).toBeOnTheScreen();
  });

  it('opens the path of a notification', async () => {
    const user = await server.createCandidate();
    await server.createNotification(user, { title: 'Bienvenue', path: '/' });
    await renderApp({ user });
    await pressButton(/^Notifications/);

    await pressButton(/Bienvenue/);

    expect(await screen.findByText('Bonjour Inès')).toBeOnTheScreen();
  });
});

describe('email verification', () => {
  it('confirms the address with the emailed code', async () => {
    const user = await server.signUpCandidate();
    await renderApp({ user, path: '/verify-email' });

    await fillField('Code à 6 chiffres', (await server.getEmailedCode(user.email)).code);
    await pressButton('Confirmer mon adresse');

    expect(await screen.findByText('Adresse confirmée')).toBeOnTheScreen();
  });
});
