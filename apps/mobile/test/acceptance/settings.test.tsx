import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { fillField, pressButton, pressControl, selectOption } from '../user-actions';

let worker;
let device;
beforeEach(async () => {
  worker = await server.createTempWorker();
  device = await renderApp({ user: worker, path: '/settings' });
});

describe('settings', () => {
  it('keeps the chosen language after a restart', async () => {
    await selectOption('Langue', 'English');
    await screen.findByText('Profile and settings');

    await renderApp({ device, path: '/settings' });

    expect(await screen.findByText('Profile and settings')).toBeOnTheScreen();
  });

  it('stops the pushes of a category that is switched off', async () => {
    await server.registerDeviceToken(worker);

    await pressControl('switch', 'Messages');
    await waitFor(async () =>
      expect((await worker.client.getPushSettings()).mutedCategories).toContain('messages'),
    );
    await server.createNotification(worker, { category: 'messages' });

    expect(await server.getSentPushes()).toHaveLength(0);
  });

  it('leads to the system settings when notifications are denied', async () => {
    device.push.permission = 'denied';
    await renderApp({ device, path: '/settings' });

    await pressButton(/Notifications désactivées/);

    expect(device.links.openSystemSettings).toHaveBeenCalled();
  });

  it('changes the password', async () => {
    await pressButton('Changer de mot de passe');
    await fillField('Mot de passe actuel', worker.password);
    await fillField('Nouveau mot de passe', 'Nouveau2027');
    await pressButton('Enregistrer');
    await screen.findByText('Mot de passe modifié.');

    const { authResult } = await server.signInUser(worker, { password: 'Nouveau2027' });
    expect(authResult.user.id).toBe(worker.id);
  });

  it('signs another device out', async () => {
    const otherDevice = await server.signInUser(worker, { deviceName: 'Pixel 8' });

    await pressButton('Appareils connectés');
    await pressButton('Déconnecter Pixel 8');
    await pressButton('Déconnecter');

    await waitFor(() => expect(screen.queryByText('Pixel 8')).not.toBeOnTheScreen());
    await expect(otherDevice.client.getMe()).rejects.toMatchObject({ status: 401 });
  });

  it('shares the data export', async () => {
    await pressButton(/^Exporter mes données/);

    await waitFor(() =>
      expect(device.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ fileName: 'donnees-personnelles.zip' }),
      ),
    );
  });
});

describe('deletion', () => {
  it('signs out after the request', async () => {
    await pressButton('Supprimer mes données');
    await pressButton('Demander la suppression');
    await fillField('Mot de passe', worker.password);
    await pressButton('Confirmer la suppression');

    expect(await screen.findByText('Créer mon compte')).toBeOnTheScreen();
    expect((await server.getUserRow(worker)).deletionRequestedAt).not.toBeNull();
  });

  it('offers only to cancel at the next sign-in, then opens Home', async () => {
    await renderApp({ path: '/sign-in' });
    await server.requestDeletion(worker);
    await fillField('Adresse e-mail', worker.email);
    await fillField('Mot de passe', worker.password);
    await pressButton('Me connecter');
    await screen.findByText(/au plus tard le 7\sfévrier\s2027/);

    await pressButton('Annuler la suppression');

    expect(await screen.findByRole('tab', { name: /Accueil/ })).toBeOnTheScreen();
  });

  it('lets staff purge early, then export the retained records', async () => {
    const staff = await server.createStaff();
    await server.requestDeletion(worker);
    const { sharing } = await renderApp({ user: staff, path: '/staff/deletion-requests' });

    await pressButton(/Malik Diallo/);
    await pressButton('Effacer maintenant');
    await pressButton('Effacer définitivement');
    await pressButton('Exporter les archives');

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
    expect((await server.getUserRow(worker)).email).toBeNull();
  });
});

describe('biometric lock', () => {
  async function enableLock() {
    await pressControl('switch', /^Verrouiller/);
    await screen.findByRole('switch', { name: /^Verrouiller/, checked: true });
    device.biometrics.authenticateOwner.mockResolvedValue(false);
  }

  async function stayInBackground(minutes) {
    await act(async () => focusManager.setFocused(false));
    server.testServer.clock.advanceTime({ minutes });
    await act(async () => focusManager.setFocused(true));
  }

  it('hides the app at start until the owner authenticates', async () => {
    await enableLock();
    await renderApp({ device, path: '/settings' });
    await screen.findByText('Application verrouillée');
    expect(screen.queryByText('Malik Diallo')).not.toBeOnTheScreen();

    device.biometrics.authenticateOwner.mockResolvedValue(true);
    await pressButton('Déverrouiller');

    expect(await screen.findByText('Malik Diallo')).toBeOnTheScreen();
  });

  it.each([
    [0.5, 1],
    [2, 0],
  ])('after %d minutes in the background, shows %d open sheet', async (minutes, expectedCount) => {
    await enableLock();
    await pressButton('Supprimer mes données');

    await stayInBackground(minutes);

    expect(screen.queryAllByText('Garder mon compte')).toHaveLength(expectedCount);
  });

  it('signs out from the lock screen', async () => {
    await enableLock();
    await stayInBackground(2);

    await pressButton('Me déconnecter');

    expect(await screen.findByText('Créer mon compte')).toBeOnTheScreen();
  });

  it('explains that a phone without a passcode cannot lock', async () => {
    device.biometrics.isAvailable.mockResolvedValue(false);

    await pressControl('switch', /^Verrouiller/);

    expect(await screen.findByText(/Définissez d’abord un code/)).toBeOnTheScreen();
  });
});
