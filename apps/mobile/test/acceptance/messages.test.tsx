import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/create-fake-device';
import { closeApp, renderApp, TABLET_WINDOW } from '../render-app';
import { fillField, pressButton } from '../user-actions';

let candidate;
let staff;
beforeEach(async () => {
  [candidate, staff] = [await server.createCandidate(), await server.createStaff()];
});

async function submitMessage(text) {
  await fillField('Votre message', text);
  await pressButton('Envoyer');
}

async function listMessages() {
  return (await candidate.client.listMessages({ query: {} })).items;
}

function listDeviceTokens() {
  return server.testServer.database.selectFrom('deviceTokens').select('token').execute();
}

describe('thread', () => {
  it('shows a staff reply without a refresh', async () => {
    await renderApp({ user: candidate, path: '/messages' });
    await screen.findByText('Écrivez à votre agence');

    await server.sendStaffMessage(staff, candidate, { text: 'Pouvez-vous passer lundi ?' });

    expect(await screen.findByText('Pouvez-vous passer lundi ?')).toBeOnTheScreen();
  });

  it('shows a reply that arrived while the socket was closed', async () => {
    const device = await renderApp({ user: candidate, path: '/messages' });
    await screen.findByText('Écrivez à votre agence');
    device.network.setOnline(false);
    await server.sendStaffMessage(staff, candidate, { text: 'À lundi' });

    device.network.setOnline(true);

    expect(await screen.findByText('À lundi')).toBeOnTheScreen();
  });

  it('shows the read receipt of a sent message', async () => {
    await renderApp({ user: candidate, path: '/messages' });
    await submitMessage('Bonjour');
    await screen.findByText('16:20 · Envoyé');

    await staff.client.markMessagesRead({ params: (await listMessages())[0] });

    expect(await screen.findByText('16:20 · Lu')).toBeOnTheScreen();
  });

  it('sends a message written offline once, after a restart', async () => {
    const device = await renderApp({ user: candidate, path: '/messages' });
    device.network.setOnline(false);
    await submitMessage('Je serai en retard');
    await screen.findByText('En attente d’envoi');

    await renderApp({ device, path: '/messages' });
    device.network.setOnline(true);

    await screen.findByText('16:20 · Envoyé');
    expect(await listMessages()).toMatchObject([{ text: 'Je serai en retard' }]);
  });

  it('sends a message on a tap after its automatic retries have failed', async () => {
    const device = await renderApp({ user: candidate, path: '/messages' });
    await screen.findByText('Écrivez à votre agence');
    device.network.setServerReachable(false);
    await submitMessage('Je serai en retard');
    await screen.findByRole('button', { name: 'Abandonner' });

    device.network.setServerReachable(true);
    await pressButton('Réessayer');

    expect(await screen.findByText('16:20 · Envoyé')).toBeOnTheScreen();
  });

  it('opens a PDF that the user attached', async () => {
    const device = await renderApp({ user: candidate, path: '/messages' });
    device.filePicker.nextFiles = [{ fileName: 'CACES.pdf', content: await server.createPdf() }];
    await pressButton('Joindre un fichier');
    await pressButton(/^Mes fichiers/);
    await pressButton('Envoyer');

    await pressButton(/CACES\.pdf/);

    expect(await screen.findByText('%PDF')).toBeOnTheScreen();
  });

  it('loads the older page', async () => {
    for (let index = 0; index < 31; index++)
      await server.sendMessage(candidate, { text: `Message ${index}` });
    await renderApp({ user: candidate, path: '/messages' });

    await pressButton('Voir les messages précédents');

    await waitFor(() =>
      expect(screen.queryByText('Voir les messages précédents')).not.toBeOnTheScreen(),
    );
  });

  it('calls the branch', async () => {
    const device = await renderApp({ user: candidate, path: '/messages' });

    await pressButton('Appeler');

    expect(device.links.openUrl).toHaveBeenCalledWith('tel:+33465710120');
  });

  it('counts unread messages on the tab', async () => {
    await server.sendStaffMessage(staff, candidate);

    await renderApp({ user: candidate });

    expect(await screen.findByRole('tab', { name: 'Messages (1)' })).toBeOnTheScreen();
  });
});

describe('staff inbox', () => {
  it('clears the unanswered chip after a reply', async () => {
    await server.sendMessage(candidate);
    await renderApp({ user: staff, path: '/staff/messages', window: TABLET_WINDOW });
    await pressButton(/Inès Benali/);

    await submitMessage('Bien reçu');

    await waitFor(() => expect(screen.queryByText('Sans réponse')).not.toBeOnTheScreen());
  });
});

describe('push', () => {
  it('does not ask for permission at the start', async () => {
    const device = await renderApp({ user: candidate, path: '/messages' });

    await screen.findByText('Écrivez à votre agence');

    expect(device.push.requestCount).toBe(0);
  });

  it('registers the device after the first message', async () => {
    await renderApp({ user: candidate, path: '/messages' });

    await submitMessage('Bonjour');

    await waitFor(async () => expect(await listDeviceTokens()).toEqual([{ token: 'phone-token' }]));
  });

  it('opens the thread from a cold start', async () => {
    await server.registerDeviceToken(candidate);
    await server.sendStaffMessage(staff, candidate, { text: 'À lundi' });
    const device = createFakeDevice();
    device.push.launchPayload = (await server.getSentPushes())[0].data;

    await renderApp({ user: candidate, device });

    expect(await screen.findByText('À lundi')).toBeOnTheScreen();
  });

  it("opens a person's thread from a cold start for staff", async () => {
    await server.registerDeviceToken(staff);
    await server.sendMessage(candidate, { text: 'Je serai en retard' });
    const device = createFakeDevice();
    device.push.launchPayload = (await server.getSentPushes())[0].data;

    await renderApp({ user: staff, device });

    expect(await screen.findByText('Je serai en retard')).toBeOnTheScreen();
  });

  it('opens the first assignment although the phone last knew a candidate', async () => {
    const device = await renderApp({ user: candidate });
    await closeApp();
    await server.registerDeviceToken(candidate);
    await server.createValidDocuments(candidate);
    await staff.client.createAssignment({
      body: server.buildAssignmentRequest(candidate, { instructions: 'Entrée par le quai 4' }),
    });
    device.push.launchPayload = (await server.getSentPushes())[0].data;

    await renderApp({ device });

    expect(await screen.findByText('Entrée par le quai 4')).toBeOnTheScreen();
  });

  it("ignores a tap on another user's push", async () => {
    const device = await renderApp({ user: candidate });
    await screen.findByText('Bonjour Inès');

    await act(async () =>
      device.push.tapPush({ notificationId: 'id', userId: staff.id, path: '/messages' }),
    );

    expect(screen.getByRole('tab', { name: 'Accueil' })).toBeSelected();
  });
});
