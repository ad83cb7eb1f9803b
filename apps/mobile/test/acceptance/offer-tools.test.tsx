import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/create-fake-device';
import { renderApp } from '../render-app';
import { fillField, pressButton } from '../user-actions';

const VILLEURBANNE_CODE = '69266';
const SAINT_ETIENNE_CODE = '42218';

async function openAsCandidate(path, device) {
  const user = await server.createCandidate();
  return { user, device: await renderApp({ user, path, device }) };
}

describe('saved offers', () => {
  it('lists an offer saved from its card', async () => {
    await server.createOffer({ title: 'Maçon' });
    await openAsCandidate('/offers');

    await pressButton('Ajouter aux favoris');
    await pressButton('Favoris et alertes');

    await screen.findByRole('tab', { name: 'Favoris' });
    expect(await screen.findByText('Maçon')).toBeOnTheScreen();
  });

  it('removes an offer from its detail', async () => {
    const user = await server.createCandidate();
    await server.createSavedOffer(user);
    await renderApp({ user, path: '/saved' });
    await pressButton(/^Cariste/);
    await screen.findByText('La mission');

    await pressButton('Retirer des favoris');
    await pressButton('Retour');

    expect(await screen.findByText('Aucun favori pour l’instant')).toBeOnTheScreen();
  });

  it('marks a closed offer', async () => {
    const user = await server.createCandidate();
    await server.createSavedOffer(user, { status: 'closed' });

    await renderApp({ user, path: '/saved' });

    expect(await screen.findByText('Clôturée')).toBeOnTheScreen();
  });

  it('restores the heart when saving fails offline', async () => {
    await server.createOffer();
    const { device } = await openAsCandidate('/offers');
    await screen.findByText('Cariste');
    act(() => device.network.setOnline(false));

    await pressButton('Ajouter aux favoris');

    await screen.findByText(/Cette action demande une connexion/);
    expect(await screen.findByRole('button', { name: 'Ajouter aux favoris' })).toBeOnTheScreen();
  });
});

describe('search alerts', () => {
  it('creates an alert from an empty result', async () => {
    await server.createOffer();
    const { user } = await openAsCandidate('/offers');
    await fillField('Métier ou mot-clé', 'Soudeur');

    await pressButton('M’alerter des nouvelles offres');
    await pressButton('Activer l’alerte');

    await screen.findByText(/^Alerte activée/);
    expect((await user.client.listSearchAlerts()).items).toMatchObject([{ keyword: 'Soudeur' }]);
  });

  it('says that the search already has an alert', async () => {
    await server.createOffer();
    const { user } = await openAsCandidate('/offers');
    await server.createSearchAlert(user, {});

    await pressButton('M’alerter');
    await pressButton('Activer l’alerte');

    expect(
      await screen.findByText('Vous avez déjà une alerte pour cette recherche.'),
    ).toBeOnTheScreen();
  });

  it('opens the search from its notification', async () => {
    const user = await server.createCandidate();
    await server.createSearchAlert(user, { keyword: 'maçon', communeCode: '75056' });
    await server.createOffer({ title: 'Maçon coffreur', communeCode: '75056' });
    await server.createOffer({ title: 'Cariste', communeCode: '75056' });
    await server.runSearchAlertsJob();
    await renderApp({ user, path: '/notifications' });

    await pressButton(/^1 nouvelle offre/);

    expect(await screen.findByText('Maçon coffreur')).toBeOnTheScreen();
    expect(screen.queryByText('Cariste')).toBeNull();
  });

  it('deletes an alert after confirmation', async () => {
    const user = await server.createCandidate();
    await server.createSearchAlert(user);
    await renderApp({ user, path: '/saved?tab=alerts' });

    await pressButton('Supprimer l’alerte « Cariste »');
    await pressButton('Supprimer l’alerte');

    expect(await screen.findByText('Ne manquez aucune offre')).toBeOnTheScreen();
  });
});

describe('map', () => {
  beforeEach(async () => {
    await server.createOffers(25);
    await server.createOffer({ title: 'Maçon', communeCode: VILLEURBANNE_CODE });
  });

  it('shows only the communes of the current search', async () => {
    await openAsCandidate('/offers');
    await fillField('Métier ou mot-clé', 'maçon');
    await screen.findByText('1 offre');

    await pressButton('Carte des offres');

    expect(await screen.findByLabelText('Villeurbanne, 1 offre')).toBeOnTheScreen();
    expect(screen.getByText('1 ville')).toBeOnTheScreen();
  });

  it('merges the markers when zoomed out', async () => {
    await openAsCandidate('/map');
    const region = { latitude: 45.75, longitude: 4.85, latitudeDelta: 2, longitudeDelta: 3 };

    fireEvent(await screen.findByLabelText('Native map'), 'regionChange', region);

    expect(await screen.findByLabelText('Lyon et alentours, 26 offres')).toBeOnTheScreen();
  });

  it('separates the communes of a merged marker on the simplified map', async () => {
    await server.createOffer({ communeCode: SAINT_ETIENNE_CODE });
    await openAsCandidate('/map?radiusKm=100', createFakeDevice({ MapView: null }));

    await pressButton('Lyon et alentours, 26 offres');

    expect(await screen.findByLabelText('Villeurbanne, 1 offre')).toBeOnTheScreen();
  });

  it('opens a branch', async () => {
    await openAsCandidate('/map');

    await pressButton(/^Agence Lyon Part-Dieu/);

    expect(await screen.findByText(/48 rue de la Villette/)).toBeOnTheScreen();
  });

  it('opens an offer from its marker in a build without a map key', async () => {
    await openAsCandidate('/map', createFakeDevice({ MapView: null }));

    await pressButton('Villeurbanne, 1 offre');
    await pressButton(/^Maçon/);

    expect(await screen.findByText('La mission')).toBeOnTheScreen();
  });

  it('keeps the markers on a simplified map when offline', async () => {
    const { device } = await openAsCandidate('/map');
    await screen.findByLabelText('Native map');

    act(() => device.network.setOnline(false));

    await screen.findByText(/^Plan simplifié/);
    expect(screen.getByLabelText('Lyon, 25 offres')).toBeOnTheScreen();
  });

  it('has no button when map_view is off', async () => {
    const { config } = server.testServer;
    config.featureFlags = { ...config.featureFlags, map_view: false };

    await openAsCandidate('/offers');

    await screen.findByText('26 offres');
    await waitFor(() => expect(screen.queryByLabelText('Carte des offres')).toBeNull());
  });
});
