import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/create-fake-device';
import { renderApp, TABLET_WINDOW } from '../render-app';
import { fillField, pressButton, pressControl } from '../user-actions';

function waitForCachedRoute(device, routeName) {
  return waitFor(() => expect([...device.localStore.items.values()].join()).toContain(routeName));
}

describe('Home', () => {
  it('AC7: shows a banner that leads to a medical document expired yesterday', async () => {
    const user = await server.createCandidate();
    await server.createValidDocuments(user, { medical: '2027-01-07' });
    await renderApp({ user });

    await pressButton(/Une pièce a expiré/);

    expect(await screen.findByText('Expiré')).toBeOnTheScreen();
  });

  it('shows no document banner when the five required documents are valid', async () => {
    const user = await server.createCandidate();
    await server.createValidDocuments(user);

    await renderApp({ user });

    await screen.findByText('Dossier : 5 pièces sur 5');
    expect(screen.queryByText('Complétez votre dossier')).not.toBeOnTheScreen();
  });

  it('asks for a CV once the profile is saved', async () => {
    const user = await server.createCandidate();
    await server.saveProfile(user);

    await renderApp({ user });

    expect(await screen.findByText('Ajoutez votre CV')).toBeOnTheScreen();
  });

  it('shows the cached week before any response', async () => {
    const device = await renderApp({
      user: await server.createTempWorker({ workedMinutes: 20 * 60 }),
    });
    await waitForCachedRoute(device, 'getHome');
    device.network.setServerReachable(false);

    await renderApp({ device });

    expect(screen.getByText('20 h')).toBeOnTheScreen();
  });

  it('needs one request', async () => {
    const device = createFakeDevice();
    device.network.interceptRequest = (request, sendRequest) =>
      request === 'GET /v1/home'
        ? sendRequest()
        : Promise.reject(new TypeError('Network request failed'));

    await renderApp({ user: await server.createTempWorker({ workedMinutes: 20 * 60 }), device });

    expect(await screen.findByText('20 h')).toBeOnTheScreen();
  });

  it('lets My file open offline without a previous visit', async () => {
    const device = await renderApp({ user: await server.createCandidate() });
    await waitForCachedRoute(device, 'listDocuments');
    device.network.setOnline(false);

    await renderApp({ device, path: '/documents' });

    expect(await screen.findByText('Pièces obligatoires')).toBeOnTheScreen();
  });

  it('is replaced by the update screen below minimumAppVersion', async () => {
    server.testServer.config.minimumAppVersion = '1.1.0';

    await renderApp({ user: await server.createCandidate() });

    expect(await screen.findByRole('button', { name: 'Mettre à jour' })).toBeOnTheScreen();
  });
});

describe('Today', () => {
  it('sends a reminder for an expiring document', async () => {
    const worker = await server.createCandidate();
    await server.createValidDocuments(worker, { medical: '2027-01-22' });
    await renderApp({ user: await server.createStaff(), window: TABLET_WINDOW });

    await pressButton('Relancer');

    expect(await screen.findByText('Relance faite')).toBeOnTheScreen();
  });

  it("updates a section's badge when an item arrives", async () => {
    await renderApp({ user: await server.createStaff(), window: TABLET_WINDOW });
    await screen.findByText(/Rien à traiter/);

    await server.sendMessage(await server.createCandidate());

    expect(await screen.findByRole('tab', { name: 'Messages (1)' })).toBeOnTheScreen();
  });
});

describe('People', () => {
  it("saves a person's payroll number", async () => {
    await server.createCandidate();
    await renderApp({ user: await server.createStaff(), path: '/staff/people' });
    await pressButton(/Inès Benali/);

    await pressButton(/^Matricule/);
    await fillField('Matricule', '0412');
    await pressButton('Enregistrer');

    expect(await screen.findByText('Candidat · n° 0412')).toBeOnTheScreen();
  });

  it("opens a worker's week from their hours", async () => {
    const worker = await server.createTempWorker({
      workedMinutes: 7 * 60,
      timeEntryStatus: 'submitted',
    });
    await renderApp({ user: await server.createStaff(), path: `/staff/people/${worker.id}` });

    await pressControl('tab', 'Heures');
    await pressButton(/7 h/);

    expect(await screen.findByText(/Semaine du 4 au 10 janvier/)).toBeOnTheScreen();
  });
});
