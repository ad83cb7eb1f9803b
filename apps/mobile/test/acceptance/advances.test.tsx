import { screen } from '@testing-library/react-native';

import { renderApp, TABLET_WINDOW } from '../render-app';
import { fillField, pressButton } from '../user-actions';

const TWENTY_HOURS = { workedMinutes: 20 * 60, hourlyRateCents: 1200 };

async function listAdvances(worker) {
  return (await worker.client.listAdvances({ query: {} })).items;
}

async function openRequestForm() {
  const worker = await server.createTempWorker(TWENTY_HOURS);
  const { network } = await renderApp({ user: worker, path: '/advances/new' });
  await screen.findByLabelText('Montant en euros');
  return { worker, network };
}

async function createRequest(workerFields, advanceFields) {
  const worker = await server.createTempWorker({ ...TWENTY_HOURS, ...workerFields });
  const { id } = await server.createAdvance(worker, advanceFields);
  return { worker, id };
}

describe('worker', () => {
  it('AC8: shows a maximum of 120 for 20 hours at 12 and refuses 130', async () => {
    await openRequestForm();
    expect(screen.getByText('Entre 10 € et 120 €')).toBeOnTheScreen();

    await fillField('Montant en euros', '130');

    expect(await screen.findByText('Saisissez 120 € au maximum.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Demander un acompte' })).toBeDisabled();
  });

  it('AC9: disables the form when an advance is approved this week', async () => {
    const { worker } = await createRequest({}, { amountCents: 5000, status: 'approved' });

    await renderApp({ user: worker, path: '/advances/new' });

    expect(await screen.findByText('Une demande par semaine')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Demander un acompte' })).toBeDisabled();
  });

  it('AC12: shows an offline message and creates nothing', async () => {
    const { worker, network } = await openRequestForm();
    network.setOnline(false);

    await pressButton('Demander 100 €');

    expect(await screen.findByText('Vous êtes hors connexion')).toBeOnTheScreen();
    network.setOnline(true);
    await network.waitUntilIdle();
    expect(await listAdvances(worker)).toHaveLength(0);
  });

  it('makes one advance after a lost response and a retry', async () => {
    const { worker, network } = await openRequestForm();
    network.interceptRequest = async (request, sendRequest) => {
      await sendRequest();
      throw new TypeError(`The response to ${request} was lost`);
    };
    await pressButton('Demander 100 €');
    await screen.findByText('Le service ne répond pas');
    // Reads keep failing, so only the retry can report the success.
    network.interceptRequest = (request, sendRequest) =>
      request.startsWith('POST') ? sendRequest() : Promise.reject(new TypeError('Request failed'));

    await pressButton('Demander 100 €');

    expect(await screen.findByText('Demande envoyée')).toBeOnTheScreen();
    expect(await listAdvances(worker)).toHaveLength(1);
  });

  it('sends a stepped amount with a note, then opens its status', async () => {
    const { worker } = await openRequestForm();
    await pressButton('Ajouter 10 €');
    await fillField('Note pour l’agence (facultatif)', 'Loyer');

    await pressButton('Demander 110 €');
    await pressButton('Suivre ma demande');

    expect(await screen.findByRole('button', { name: 'Annuler ma demande' })).toBeOnTheScreen();
    expect(await listAdvances(worker)).toMatchObject([{ amountCents: 11_000, note: 'Loyer' }]);
  });

  it('sends a request from Home in two taps', async () => {
    await renderApp({ user: await server.createTempWorker(TWENTY_HOURS) });

    await pressButton(/120\s€/);
    await pressButton('Demander 100 €');

    expect(await screen.findByText('Demande envoyée')).toBeOnTheScreen();
  });

  it('lists a refused request with its reason', async () => {
    const { worker } = await createRequest(
      {},
      { status: 'refused', refuseReason: 'RIB à remplacer' },
    );

    await renderApp({ user: worker, path: '/pay?tab=advances' });

    expect(await screen.findByText('8 janv. 2027 · RIB à remplacer')).toBeOnTheScreen();
  });

  it('asks for whole euros', async () => {
    await openRequestForm();

    await fillField('Montant en euros', '10,50');

    expect(await screen.findByText('Saisissez un montant sans centimes.')).toBeOnTheScreen();
  });

  it('explains a maximum below 10', async () => {
    await renderApp({
      user: await server.createTempWorker({ workedMinutes: 99 }),
      path: '/advances/new',
    });

    expect(await screen.findByText(/vos heures donnent droit à 9\s€/)).toBeOnTheScreen();
  });

  it('cancels a request', async () => {
    const { worker, id } = await createRequest();
    await renderApp({ user: worker, path: `/advances/${id}` });

    await pressButton('Annuler ma demande');
    await pressButton('Oui, annuler');

    expect(await screen.findByText('Vous avez annulé cette demande.')).toBeOnTheScreen();
  });
});

describe('staff', () => {
  async function openQueue(stage = 'requested') {
    const user = await server.createStaff();
    await renderApp({ user, path: `/staff/advances?stage=${stage}`, window: TABLET_WINDOW });
  }

  it('approves the hours and the advance on one screen', async () => {
    const { worker } = await createRequest({ timeEntryStatus: 'submitted' });
    await openQueue();

    await pressButton('Valider les heures et accorder');

    await screen.findByRole('button', { name: 'Marquer comme versé' });
    expect(await listAdvances(worker)).toMatchObject([{ status: 'approved' }]);
  });

  it('approves an advance from Today', async () => {
    const { worker } = await createRequest({ timeEntryStatus: 'submitted' });
    await renderApp({ user: await server.createStaff(), path: '/staff', window: TABLET_WINDOW });

    await pressButton(/^Accorder,/);
    await pressButton('Valider les heures et accorder');

    await screen.findByText('Aucune demande en attente.');
    expect(await listAdvances(worker)).toMatchObject([{ status: 'approved' }]);
  });

  it('refuses an advance from Today', async () => {
    const { worker } = await createRequest();
    await renderApp({ user: await server.createStaff(), path: '/staff', window: TABLET_WINDOW });

    await pressButton(/^Refuser,/);
    await fillField('Motif, visible par l’intérimaire', 'RIB à remplacer');
    await pressButton('Refuser et prévenir');

    await screen.findByText('Aucune demande en attente.');
    expect(await listAdvances(worker)).toMatchObject([{ status: 'refused' }]);
  });

  it('marks an approved advance as paid', async () => {
    const { worker } = await createRequest({}, { status: 'approved' });
    await openQueue('approved');

    await pressButton('Marquer comme versé');
    await pressButton('Confirmer le versement');

    await screen.findByText('Aucun virement à faire');
    expect(await listAdvances(worker)).toMatchObject([{ status: 'paid' }]);
  });

  it('says that a colleague approved the advance first', async () => {
    const [{ id }, colleague] = [await createRequest(), await server.createStaff()];
    await openQueue();
    await pressButton('Refuser');
    await fillField('Motif, visible par l’intérimaire', 'RIB à remplacer');
    await colleague.client.approveAdvance({ params: { id } });

    await pressButton('Refuser et prévenir');

    expect(await screen.findByText('Cet acompte a déjà été accordé.')).toBeOnTheScreen();
  });

  it('shows the excess of a paid advance', async () => {
    await createRequest({ workedMinutes: 12 * 60 }, { amountCents: 12_000, status: 'paid' });

    await openQueue('closed');

    await screen.findByText(/À régulariser sur la paie/);
    expect(screen.getAllByText('Trop-perçu de 48 €')).toHaveLength(2);
  });
});
