import { screen, waitFor } from '@testing-library/react-native';

import { openAsStaff, openAsWorker } from '../open-as-user';
import { renderApp } from '../render-app';
import { fillField, pickDateTime, pressButton } from '../user-actions';

const CONFIRM_FRIDAY = 'Confirmer 08:00 – 16:00, vendredi 8 janvier';
const ONE_SUBMITTED_DAY = { workedMinutes: 7 * 60, timeEntryStatus: 'submitted' };

async function listTimeEntries(worker) {
  return (await worker.client.getTimesheet({ query: {} })).timeEntries;
}

describe('hours', () => {
  it('submits a usual day in one tap', async () => {
    const { worker } = await openAsWorker('/hours');

    await pressButton(CONFIRM_FRIDAY);

    await screen.findByText('Envoyé');
    expect(await listTimeEntries(worker)).toMatchObject([
      { workDate: '2027-01-08', workedMinutes: 420 },
    ]);
  });

  it('offers no confirmation before the usual start time', async () => {
    const usualHours = { startTime: '22:00', endTime: '06:00', breakMinutes: 0, isoWeekdays: [5] };

    await openAsWorker('/hours', { assignment: { usualHours } });

    expect(await screen.findByText('À venir')).toBeOnTheScreen();
  });

  it('queues hours offline when only Home has loaded', async () => {
    const { device } = await openAsWorker('/');
    await screen.findByText('Jour 5 sur 20');
    device.network.setOnline(false);
    await pressButton(/Cette semaine/);

    await pressButton(CONFIRM_FRIDAY);

    expect(await screen.findByText('En attente d’envoi')).toBeOnTheScreen();
  });

  it('sends an offline entry after a restart', async () => {
    const { worker, device } = await openAsWorker('/hours');
    await screen.findByText('sur 35 h prévues');
    device.network.setOnline(false);
    await pressButton(CONFIRM_FRIDAY);
    await screen.findByText('En attente d’envoi');

    await renderApp({ device, path: '/hours' });
    device.network.setOnline(true);

    await screen.findByText('Envoyé');
    expect(await listTimeEntries(worker)).toHaveLength(1);
  });

  it('does not restore the previous hours when an unsent edit is deleted', async () => {
    const { device } = await openAsWorker('/hours');
    await screen.findByText('sur 35 h prévues');
    device.network.setOnline(false);
    await pressButton(CONFIRM_FRIDAY);
    await pressButton(/En attente d’envoi/);
    await pickDateTime('Fin', '15:00');
    await pressButton('Envoyer mes heures');
    await waitFor(() => expect(screen.queryByText('Envoyer mes heures')).not.toBeOnTheScreen());
    await pressButton(/08:00 – 15:00/);

    await pressButton('Supprimer ces heures');
    await screen.findByText('Supprimer ces heures ?');
    await pressButton('Supprimer ces heures');

    expect(await screen.findByRole('button', { name: CONFIRM_FRIDAY })).toBeOnTheScreen();
  });

  it('shows why the server refused a queued entry', async () => {
    await openAsWorker('/hours', { workedMinutes: 45 * 60 });
    await pressButton('Ajouter des heures');

    await pressButton('Envoyer mes heures');

    expect(
      await screen.findByText('Des heures sont déjà saisies sur ce créneau.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('45 h')).toBeOnTheScreen();
  });

  it('changes a submitted day to a night shift', async () => {
    const { worker } = await openAsWorker('/hours', ONE_SUBMITTED_DAY);
    await pressButton(/06:00 – 13:00/);
    await pickDateTime('Début', '22:00');
    await pickDateTime('Fin', '06:00');
    await screen.findByText(/Fin le lendemain/);

    await pressButton('Envoyer mes heures');

    await waitFor(async () =>
      expect(await listTimeEntries(worker)).toMatchObject([{ workedMinutes: 480 }]),
    );
  });
});

describe('staff hours', () => {
  it('preselects only the usual weeks for a bulk approval', async () => {
    const usualWorker = await server.createTempWorker({ firstName: 'Léa' });
    await server.createTimeEntry(usualWorker.assignment, { status: 'submitted' });
    const otherWorker = await server.createTempWorker(ONE_SUBMITTED_DAY);
    await openAsStaff('/staff/time-entries');

    await pressButton('Valider en lot');
    await pressButton('Valider 1 saisie');

    await screen.findByText('1 saisie validée.');
    expect(await listTimeEntries(usualWorker)).toMatchObject([{ status: 'approved' }]);
    expect(await listTimeEntries(otherWorker)).toMatchObject([{ status: 'submitted' }]);
  });

  it('approves one day', async () => {
    const worker = await server.createTempWorker(ONE_SUBMITTED_DAY);
    await openAsStaff(`/staff/time-entries/${worker.id}`);

    await pressButton('Valider le lundi 4 janvier');

    expect(await screen.findByText('Validé')).toBeOnTheScreen();
  });

  it("shows the worker a correction's reason", async () => {
    const worker = await server.createTempWorker(ONE_SUBMITTED_DAY);
    await openAsStaff(`/staff/time-entries/${worker.id}`);
    await pressButton(/06:00 – 13:00/);
    await fillField('Pause (minutes)', '30');
    await fillField('Motif, visible par l’intérimaire', 'Pause oubliée');
    await pressButton('Corriger et valider');
    await screen.findByText('Validé');

    await renderApp({ user: worker, path: '/hours' });

    expect(await screen.findByText('Correction de l’agence : Pause oubliée')).toBeOnTheScreen();
  });

  it('enters approved hours for a worker', async () => {
    const worker = await server.createTempWorker();
    await openAsStaff(`/staff/time-entries/${worker.id}`);

    await pressButton('Saisir des heures');
    await pressButton('Enregistrer et valider');

    await screen.findByText('Validé');
    expect(await listTimeEntries(worker)).toMatchObject([{ workedMinutes: 420 }]);
  });
});
