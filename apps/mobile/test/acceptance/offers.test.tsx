import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { fillField, pressButton, pressControl, selectOption } from '../user-actions';

const VILLEFRANCHE_CODE = '69264';

async function openOfferList() {
  return renderApp({ user: await server.createCandidate(), path: '/offers' });
}

describe('search', () => {
  it('corrects a typo and says so', async () => {
    await server.createOffer({ title: 'Cariste' });
    await server.createOffer({ title: 'Serveur' });
    await openOfferList();

    await fillField('Métier ou mot-clé', 'carriste');

    await screen.findByText(/résultats pour «\scariste/);
    expect(screen.getByText('1 offre')).toBeOnTheScreen();
  });

  it('renders no offer card on a keystroke', async () => {
    await server.createOffer({ title: 'Cariste' });
    await openOfferList();
    // React creates a new props object at each render.
    const initialProps = (await screen.findByText('Cariste')).props;

    fireEvent.changeText(screen.getByLabelText('Métier ou mot-clé'), 'c');

    expect(screen.getByText('Cariste').props).toBe(initialProps);
  });

  it('filters by sector', async () => {
    await server.createOffer({ title: 'Cariste' });
    await server.createOffer({ title: 'Serveur', sector: 'hospitality' });
    await openOfferList();

    await pressButton('Filtres');
    await pressControl('checkbox', 'Restauration');
    await pressButton('Voir l’offre');

    await screen.findByText('Serveur');
    expect(screen.queryByText('Cariste')).toBeNull();
  });

  it('widens an empty search in one tap', async () => {
    await server.createOffer({ title: 'Cariste', communeCode: VILLEFRANCHE_CODE });
    await openOfferList();

    await pressButton(/Élargir à 30/);

    expect(await screen.findByText('Cariste')).toBeOnTheScreen();
  });

  it("searches around the phone's position", async () => {
    await server.createOffer({ title: 'Serveur', communeCode: '75056' });
    const device = await openOfferList();
    device.location.position = { latitude: 48.8566, longitude: 2.3522 };

    await pressButton('Filtres');
    await pressButton('Près de moi');
    await pressButton('Voir l’offre');

    expect(await screen.findByText('Serveur')).toBeOnTheScreen();
  });

  it('hides Near me when the permission is denied', async () => {
    const device = await openOfferList();
    device.location.position = null;

    await pressButton('Filtres');
    await pressButton('Près de moi');

    await screen.findByText(/Choisissez une ville/);
    expect(screen.queryByRole('button', { name: 'Près de moi' })).toBeNull();
  });

  it('shows the list and an opened offer after an offline restart', async () => {
    const { description } = await server.createOffer();
    const device = await openOfferList();
    await pressButton(/Cariste/);
    await waitFor(() =>
      expect([...device.localStore.items.values()].join()).toContain(description),
    );
    device.network.setOnline(false);

    await renderApp({ device, path: '/offers' });
    await pressButton(/Cariste/);

    expect(await screen.findByText(description)).toBeOnTheScreen();
  });
});

describe('staff', () => {
  async function openStaffOffer() {
    const [user] = await Promise.all([server.createStaff(), server.createOffer()]);
    await renderApp({ user, path: '/staff/offers' });
    await pressButton(/Cariste/);
    return user;
  }

  it('publishes an offer despite the minimum wage warning', async () => {
    const user = await server.createStaff();
    await renderApp({ user, path: '/staff/offers/new' });

    await fillField('Intitulé du poste', 'Soudeur');
    await pressButton(/^Ville/);
    await fillField('Ville ou code postal', 'corbas');
    await pressButton('Corbas (69)');
    await selectOption('Secteur', 'Industrie');
    await fillField(/^Salaire min/, '12,10');
    await fillField('Description de la mission', 'Vous soudez des cuves.');
    await screen.findByText('Salaire inférieur au SMIC');
    await pressButton('Publier l’offre');

    await screen.findByRole('button', { name: /Soudeur/ });
    expect((await user.client.listStaffOffers({ query: {} })).items).toMatchObject([
      { city: 'Corbas', payMinCents: 1210 },
    ]);
  });

  it('shows the edited pay after saving', async () => {
    await openStaffOffer();

    await pressButton('Modifier');
    await fillField(/^Salaire max/, '14');
    await pressButton('Enregistrer');

    expect(await screen.findByText(/12,80 – 14,00/)).toBeOnTheScreen();
  });

  it('duplicates an offer', async () => {
    const user = await openStaffOffer();

    await pressButton('Dupliquer');
    await pressButton('Publier l’offre');

    await screen.findByText('Offre publiée.');
    expect((await user.client.listStaffOffers({ query: {} })).items).toMatchObject([
      { title: 'Cariste' },
      { title: 'Cariste' },
    ]);
  });

  it('closes an offer after a confirmation', async () => {
    await openStaffOffer();

    await pressButton('Clôturer');
    await pressButton('Clôturer l’offre');

    expect(await screen.findByText('Cette offre est clôturée')).toBeOnTheScreen();
  });
});
