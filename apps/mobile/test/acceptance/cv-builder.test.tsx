import { screen, waitFor } from '@testing-library/react-native';

import { openAsWorker } from '../open-as-user';
import { renderApp } from '../render-app';
import { fillField, pressButton, pressControl } from '../user-actions';

async function saveCv() {
  await pressButton('Enregistrer mon CV');
  await screen.findByText('Votre CV est prêt');
}

async function openSavedCv() {
  const user = await server.createCandidate();
  await server.submitCvForm(user);
  const device = await renderApp({ user, path: '/cv' });
  await pressButton(/^Modifier mon CV/);
  return { user, device };
}

it('takes a candidate without a CV from an offer to a sent application', async () => {
  const [user, offer] = await Promise.all([server.createCandidate(), server.createOffer()]);
  await renderApp({ user, path: `/offers/${offer.id}` });

  await pressButton('Postuler');
  await pressButton('Créer mon CV');
  await fillField('Métier recherché', 'Cariste');
  await saveCv();
  await pressButton('Revenir à l’offre');
  await screen.findByText('Votre CV sera joint');
  await pressButton('Postuler');

  await screen.findByText('Candidature envoyée');
  expect((await user.client.listApplications({ query: {} })).items).toMatchObject([
    { status: 'sent' },
  ]);
});

it('saves what is entered in each section', async () => {
  const { worker } = await openAsWorker('/cv-builder');

  await pressButton(/^Ajouter une formation/);
  await fillField('Diplôme ou formation', 'CAP Logistique');
  await pressButton('Ajouter');
  await screen.findByText('CAP Logistique');
  await pressButton('Ajouter : CACES R489 cat. 3');
  await pressControl('checkbox', 'Permis B');
  await pressButton('Ajouter une langue');
  await pressButton('Anglais');
  await pressControl('radio', 'Courant');
  await pressButton('Ajouter');
  await waitFor(() => expect(screen.queryByLabelText('Langue parlée')).toBeNull());
  await saveCv();

  expect((await worker.client.getCvDraft()).content).toMatchObject({
    experiences: [{ jobTitle: 'Cariste', employer: 'Logivane' }],
    educations: [{ title: 'CAP Logistique' }],
    qualifications: [{ name: 'CACES R489 cat. 3' }],
    licences: ['B'],
    languages: [{ name: 'Anglais', level: 'fluent' }],
  });
});

it('prints a change to a saved experience', async () => {
  const { user } = await openSavedCv();

  await pressButton(/^Magasinière/);
  await fillField('Fin', '');
  await pressButton('Valider');
  await screen.findByText(/Depuis mars 2024/);
  await saveCv();

  expect((await server.readCurrentCvPages(user))[0]).toContain('Depuis mars 2024');
});

it('removes an experience after confirmation', async () => {
  const { user } = await openSavedCv();

  await pressButton(/^Magasinière/);
  await pressButton('Retirer du CV');
  await screen.findByText('Retirer cette ligne du CV ?');
  await pressButton('Retirer du CV');
  await screen.findByText('Emploi, stage, bénévolat…');
  await saveCv();

  expect((await user.client.getCvDraft()).content.experiences).toEqual([]);
});

it('saves again after a correction from the preview', async () => {
  const { worker } = await openAsWorker('/cv-builder');
  await saveCv();

  await pressButton('Modifier');
  await fillField('Métier recherché', 'Chef de quai');
  await saveCv();

  expect((await worker.client.getCvDraft()).content.headline).toBe('Chef de quai');
});

it('explains a character that the font lacks', async () => {
  await openAsWorker('/cv-builder');

  await fillField('Prénom et nom', 'Олена Коваль');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Utilisez l’alphabet latin/);
});

it('asks before closing an entry with typed text', async () => {
  await openAsWorker('/cv-builder');
  await pressButton('Ajouter une expérience');
  await fillField('Poste', 'Serveuse');

  await pressButton('Fermer');

  expect(await screen.findByText('Ce que vous avez saisi sera perdu.')).toBeOnTheScreen();
});

it('keeps the form when saving offline', async () => {
  const { device } = await openSavedCv();
  await fillField('Métier recherché', 'Chef de quai');
  device.network.setOnline(false);

  await pressButton('Enregistrer mon CV');

  await screen.findByText('Vous êtes hors connexion');
  expect(screen.getByLabelText('Métier recherché')).toHaveDisplayValue('Chef de quai');
});
