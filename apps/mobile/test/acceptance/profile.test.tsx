import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/create-fake-device';
import { renderApp } from '../render-app';
import { pickDateTime, pressButton, pressControl } from '../user-actions';

describe('language', () => {
  it("follows the phone's language", async () => {
    await renderApp({ device: createFakeDevice({ getDeviceLocale: () => 'en' }) });

    expect(await screen.findByText('Create my account')).toBeOnTheScreen();
  });

  it('keeps the language chosen on Welcome after a restart', async () => {
    const device = await renderApp();
    await pressButton('English');

    await renderApp({ device });

    expect(await screen.findByText('Create my account')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  it('saves a job and an availability date', async () => {
    const user = await server.createCandidate();
    await renderApp({ user, path: '/profile' });

    await pressButton('Ajouter un métier');
    await pressButton('Cariste');
    await pickDateTime('Disponibilité', '2027-01-11');
    await pressButton('Enregistrer mon profil');

    await screen.findByText('Bonjour Inès');
    expect(await user.client.getProfile()).toMatchObject({
      desiredJobs: ['Cariste'],
      availableFrom: '2027-01-11',
    });
  });

  it('leaves location sharing off when the permission is denied', async () => {
    const device = await renderApp({ user: await server.createCandidate(), path: '/profile' });
    device.location.position = null;

    await pressControl('switch', /Offres près de moi/);

    await screen.findByText('Position indisponible');
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('hides location sharing when the server disables near_me_search', async () => {
    server.testServer.config.featureFlags.near_me_search = false;

    await renderApp({ user: await server.createCandidate(), path: '/profile' });

    await screen.findByText('Disponibilité');
    await waitFor(() => expect(screen.queryByText('Offres près de moi')).not.toBeOnTheScreen());
  });
});
