import { screen, waitFor } from '@testing-library/react-native';

import { openAsStaff, openAsWorker } from '../open-as-user';
import { fillField, pickDateTime, pressButton, pressControl } from '../user-actions';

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

  it('changes the rate and removes the usual hours', async () => {
    const worker = await server.createTempWorker();
    await openAsStaff(`/staff/assignments/${worker.assignment.id}`);
    await pressButton('Modifier la mission');
    await fillField(/Taux horaire/, '14');
    await pressControl('switch', /Horaires habituels/);

    await pressButton('Enregistrer et prévenir');

    await screen.findByText('14,00 €/h');
    expect((await worker.client.listAssignments({ query: {} })).items).toMatchObject([
      { usualHours: null },
    ]);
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
