import { DOCUMENT_TYPE_NAMES, REQUIRED_DOCUMENT_TYPES } from '@relais/contracts';
import { act, screen, waitFor } from '@testing-library/react-native';

import { listPendingDocuments, sendPhotographedPages } from '../document-actions';
import { closeApp, renderApp } from '../render-app';
import { fillField, pressButton } from '../user-actions';

let candidate;
let device;

beforeEach(async () => {
  candidate = await server.createCandidate();
});

/** Terminates the app and starts it on the same phone. */
async function restartApp({ isOnline, path = '/documents', user }) {
  await closeApp();
  device.network.setOnline(isOnline);
  await renderApp({ device, path, user });
}

/** Opens only Home with a connection, then restarts on My file without one. */
async function openMyFileOffline() {
  device = await renderApp({ user: candidate });
  await waitFor(() =>
    expect(device.localStore.items.get(`query-cache.${candidate.id}`)).toContain('listDocuments'),
  );
  await restartApp({ isOnline: false });
}

async function queueDocument(type, pageCount = 1) {
  await pressButton(new RegExp(`^${DOCUMENT_TYPE_NAMES.fr[type]}`));
  await sendPhotographedPages(pageCount);
  await screen.findByText('En attente d’envoi');
  await pressButton('Retour');
}

describe('the cache', () => {
  it('opens My file offline with the time of the last update', async () => {
    await server.createDocument(candidate, { type: 'bank' });

    await openMyFileOffline();

    expect(await screen.findByRole('button', { name: 'RIB' })).toHaveTextContent(/Validé/);
    expect(screen.getByText(/Hors connexion · mis à jour .+ à \d\d:\d\d/)).toBeOnTheScreen();
  });

  it('shows a document as expired once its expiryInstant has passed', async () => {
    await server.createDocument(candidate, { type: 'medical', expiresAt: '2027-01-08' });
    await openMyFileOffline();

    server.testServer.clock.setCurrentTime('2027-01-08T23:00:00Z');
    await restartApp({ isOnline: false });

    expect(await screen.findByText('Expiré')).toBeOnTheScreen();
  });
});

describe('after a restart with a connection', () => {
  it('two pages captured offline become one pending version', async () => {
    await openMyFileOffline();
    await queueDocument('bank', 2);

    await restartApp({ isOnline: true });
    await screen.findByText('En vérification');

    expect((await server.getDocumentRow(candidate, 'bank')).latestVersion.files).toHaveLength(2);
  });

  it('five documents captured offline are each received exactly once', async () => {
    await openMyFileOffline();
    for (const type of REQUIRED_DOCUMENT_TYPES) await queueDocument(type);

    await restartApp({ isOnline: true });
    await screen.findByText('5 fournies sur 5');

    expect(await server.listStoredDocumentTypes()).toEqual(REQUIRED_DOCUMENT_TYPES);
  });
});

it('sends a queued item when the connection returns', async () => {
  await openMyFileOffline();
  await queueDocument('bank');

  act(() => device.network.setOnline(true));

  expect(await screen.findByText('En vérification')).toBeOnTheScreen();
});

it('refuses a staff decision offline', async () => {
  const { id } = await server.createDocument(candidate, { status: 'pending' });
  device = await renderApp({ user: await server.createStaff(), path: `/staff/documents/${id}` });
  await screen.findByText('1 sur 1');
  act(() => device.network.setOnline(false));

  await pressButton('Valider');

  expect(await screen.findByText('Vous êtes hors connexion')).toBeOnTheScreen();
  expect(await listPendingDocuments()).toHaveLength(1);
});

describe('signing out with an unsent item', () => {
  beforeEach(async () => {
    await openMyFileOffline();
    await queueDocument('identity');
    await restartApp({ isOnline: false, path: '/settings' });
    await pressButton('Me déconnecter');
  });

  it('keeps the item when the user cancels', async () => {
    await pressButton('Annuler');

    await restartApp({ isOnline: false });

    expect(await screen.findByText('En attente d’envoi')).toBeOnTheScreen();
  });

  it('deletes the cache, the queue and its files when the user confirms', async () => {
    await pressButton('Effacer et me déconnecter');

    await waitFor(() => {
      const storedKeys = [...device.localStore.items.keys(), ...device.fileStore.contents.keys()];
      expect(storedKeys.filter((key) => key.includes(candidate.id))).toEqual([]);
    });
  });
});

describe('an authSession that expires with a queued passport', () => {
  beforeEach(async () => {
    await server.createDocument(candidate, { type: 'bank' });
    await openMyFileOffline();
    await queueDocument('identity');
    await server.testServer.database.deleteFrom('authSessions').execute();
    await restartApp({ isOnline: true });
    await screen.findByText('Votre session a pris fin');
    await restartApp({ isOnline: true, user: await server.createCandidate() });
    await screen.findByText('0 fournie sur 5');
  });

  it('shows and sends nothing of its user while another user is signed in', async () => {
    expect(screen.getAllByText('Manquant')).toHaveLength(6);
    expect(await listPendingDocuments()).toEqual([]);
  });

  it('resumes when its user signs in again', async () => {
    await restartApp({ isOnline: true, path: '/settings' });
    await pressButton('Me déconnecter');
    await screen.findByText('Créer mon compte');
    await restartApp({ isOnline: true, path: '/sign-in' });

    await fillField('Adresse e-mail', candidate.email);
    await fillField('Mot de passe', candidate.password);
    await pressButton('Me connecter');

    await waitFor(async () => expect(await server.listStoredDocumentTypes()).toContain('identity'));
    expect(await listPendingDocuments()).toMatchObject([{ user: { id: candidate.id } }]);
  });
});
