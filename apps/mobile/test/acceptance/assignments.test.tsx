import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { fillField, pickDateTime, pressButton, pressControl } from '../user-actions';

const CONFIRM_FRIDAY = 'Confirmer 08:00 – 16:00, vendredi 8 janvier';
const ONE_SUBMITTED_DAY = { workedMinutes: 7 * 60, timeEntryStatus: 'submitted' };

async function listTimeEntries(worker) {
  return (await worker.client.getTimesheet({ query: {} })).timeEntries;
}

async function openAsWorker(path, fields) {
  const worker = await server.createTempWorker(fields);
  return { worker, device: await renderApp({ user: worker, path }) };
}

async function openAsStaff(path) {
  await renderApp({ user: await server.createStaff(), path });
}

describe('assignments', () => {
  it('AC10: saves an evaluation of 4 stars and removes the Evaluate button', async () => {
    await openAsWorker('/assignments', { assignment: { endDate: '2027-01-06' } });
    await pressButton('Évaluer');
    for (const criterion of ['Avis général', 'Lieu de travail', 'Sécurité', 'Suivi de l’agence'])
      await pressControl('radio', `${criterion} : 4 sur 5`);

    await pressButton('Envoyer mon évaluation');

    await screen.findByRole('button', { name: 'Attestation' });
    await waitFor(() => expect(screen.queryAllByText('Évaluer').length).toBe(0));
    const { client } = await server.createStaff();
    expect((await client.listStaffEvaluations({ query: {} })).items).toMatchObject([
      { overall: 4, workplace: 4, safety: 4, support: 4 },
    ]);
  });

  it('gives directions offline for an assignment that was never opened', async () => {
    const { device } = await openAsWorker('/assignments', {
      assignment: { address: '14 rue du Lyonnais', city: 'Saint-Priest' },
    });
    await screen.findByText('Logivane · Saint-Priest');
    device.network.setOnline(false);

    await pressButton('Détails');
    await pressButton(/Itinéraire/);

    expect(device.links.openDirections).toHaveBeenCalledWith('14 rue du Lyonnais, Saint-Priest');
  });
});

describe('staff assignments', () => {
  async function submitAssignmentForm() {
    await pickDateTime('Premier jour', '2027-01-11');
    await pickDateTime('Dernier jour', '2027-01-29');
    await fillField('Entreprise cliente', 'Logivane');
    await fillField(/Taux horaire/, '13,20');
    await pressButton('Créer la mission');
  }

  it('converts a candidate from an accepted application', async () => {
    const candidate = await server.createCandidate();
    await server.createValidDocuments(candidate);
    const { id, offer } = await server.createApplication(candidate, { status: 'accepted' });
    await openAsStaff(`/staff/assignments/new?userId=${candidate.id}&applicationId=${id}`);
    await pressControl('switch', /Horaires habituels/);
    await pickDateTime('Début', '22:00');
    await pickDateTime('Fin', '05:00');

    await submitAssignmentForm();

    await screen.findByText('Planifiée');
    expect((await candidate.client.listAssignments({ query: {} })).items).toMatchObject([
      {
        jobTitle: offer.title,
        hourlyRateCents: 1320,
        usualHours: { endTime: '05:00', breakMinutes: 0 },
      },
    ]);
  });

  it('names the document that blocks a conversion', async () => {
    const candidate = await server.createCandidate();
    await server.createValidDocuments(candidate, { medical: '2027-01-07' });
    await openAsStaff(`/staff/assignments/new?userId=${candidate.id}`);
    await fillField('Poste', 'Cariste');

    await submitAssignmentForm();

    expect(await screen.findByText('Visite médicale')).toBeOnTheScreen();
  });

  it('extends an assignment once the document warning is confirmed', async () => {
    const worker = await server.createTempWorker();
    await server.createValidDocuments(worker, { medical: '2027-02-10' });
    await openAsStaff(`/staff/assignments/${worker.assignment.id}`);
    await pressButton('Prolonger la mission');
    await pickDateTime('Nouveau dernier jour', '2027-02-26');
    await pressButton('Enregistrer et prévenir');

    await pressButton('Continuer quand même');

    expect(await screen.findByText('4 janv. – 26 févr.')).toBeOnTheScreen();
  });
});

describe('hours', () => {
  it('submits a usual day in one tap', async () => {
    const { worker } = await openAsWorker('/hours');

    await pressButton(CONFIRM_FRIDAY);

    await screen.findByText('Envoyé');
    expect(await listTimeEntries(worker)).toMatchObject([
      { workDate: '2027-01-08', workedMinutes: 420 },
    ]);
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
