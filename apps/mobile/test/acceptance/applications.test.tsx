import { screen } from '@testing-library/react-native';

import { renderApp, TABLET_WINDOW } from '../render-app';
import { fillField, pickDateTime, pressButton } from '../user-actions';

async function openOfferWithCv() {
  const [user, offer] = await Promise.all([server.createCandidate(), server.createOffer()]);
  await server.createCv(user);
  const device = await renderApp({ user, path: `/offers/${offer.id}` });
  await screen.findByRole('button', { name: 'Postuler', disabled: false });
  return { offer, device };
}

describe('applying', () => {
  it('AC2: asks for a CV, returns to the offer, then sends the application', async () => {
    const [user, offer] = await Promise.all([server.createCandidate(), server.createOffer()]);
    const device = await renderApp({ user, path: `/offers/${offer.id}` });
    device.filePicker.nextFiles = [
      { fileName: 'cv.pdf', content: await server.createPdf({ sizeBytes: 1_048_576 }) },
    ];

    await pressButton('Postuler');
    await pressButton('Importer mon CV');
    await screen.findByText('Votre CV sera joint');
    await pressButton('Postuler');

    await screen.findByText('Candidature envoyée');
    expect((await user.client.listApplications({ query: {} })).items).toMatchObject([
      { status: 'sent' },
    ]);
  });

  it('AC3: replaces Apply with the existing application', async () => {
    const user = await server.createCandidate();
    const { offer } = await server.createApplication(user);

    await renderApp({ user, path: `/offers/${offer.id}` });

    expect(await screen.findByRole('button', { name: 'Voir ma candidature' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Postuler' })).toBeNull();
  });

  it('shows the message in the timeline', async () => {
    await openOfferWithCv();

    await pressButton('Ajouter un message');
    await fillField('Message (facultatif)', 'Disponible lundi');
    await pressButton('Envoyer ma candidature');
    await pressButton('Suivre ma candidature');

    expect(await screen.findByText(/Disponible lundi/)).toBeOnTheScreen();
  });

  it('keeps the message when offline', async () => {
    const { device } = await openOfferWithCv();
    await pressButton('Ajouter un message');
    await fillField('Message (facultatif)', 'Disponible lundi');
    device.network.setOnline(false);

    await pressButton('Envoyer ma candidature');

    await screen.findAllByText('Vous êtes hors connexion');
    expect(screen.getByLabelText('Message (facultatif)')).toHaveDisplayValue('Disponible lundi');
  });

  it('says that an offer closed while it was on screen', async () => {
    const { offer } = await openOfferWithCv();
    await (await server.createStaff()).client.closeOffer({ params: { id: offer.id } });

    await pressButton('Postuler');

    expect(await screen.findByText('Cette offre est clôturée')).toBeOnTheScreen();
  });
});

describe('following an application', () => {
  it('AC4: withdraws a sent application and shows the timeline entry', async () => {
    const user = await server.createCandidate();
    const { id } = await server.createApplication(user);
    await renderApp({ user, path: '/applications' });

    await pressButton(/Cariste/);
    await pressButton('Retirer ma candidature');
    await pressButton('Retirer');

    expect(await screen.findByRole('listitem', { name: /Retirée/ })).toBeOnTheScreen();
    expect((await user.client.getApplication({ params: { id } })).status).toBe('withdrawn');
  });

  it('shows the interview address instead of the withdrawal', async () => {
    const user = await server.createCandidate();
    const { id, interview } = await server.createApplication(user, { status: 'interview' });

    await renderApp({ user, path: `/applications/${id}` });

    expect(await screen.findByText(interview.address)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retirer ma candidature' })).toBeNull();
  });
});

describe('CV', () => {
  it('sends a CV imported offline when the connection returns', async () => {
    const device = await renderApp({ user: await server.createCandidate(), path: '/cv' });
    device.filePicker.nextFiles = [{ fileName: 'cv.pdf', content: await server.createPdf() }];
    device.network.setOnline(false);
    await pressButton('Importer mon CV');
    await screen.findByText('En attente d’envoi');

    device.network.setOnline(true);

    expect(await screen.findByText('CV actuel')).toBeOnTheScreen();
  });

  it('names the accepted formats for HTML named cv.pdf', async () => {
    const device = await renderApp({ user: await server.createCandidate(), path: '/cv' });
    device.filePicker.nextFiles = [{ fileName: 'cv.pdf', content: '<html></html>' }];

    await pressButton('Importer mon CV');

    expect(await screen.findByText(/Choisissez un PDF ou un DOCX/)).toBeOnTheScreen();
  });
});

describe('staff inbox', () => {
  it('keeps an accepted application in the pane and offers its assignment', async () => {
    await server.createApplication(await server.createCandidate());
    await renderApp({
      user: await server.createStaff(),
      path: '/staff/applications',
      window: TABLET_WINDOW,
    });

    await pressButton('Accepter');
    await pressButton('Accepter et prévenir Inès');

    await screen.findByText('Tout est traité');
    expect(await screen.findByRole('button', { name: 'Créer la mission' })).toBeOnTheScreen();
  });

  it('keeps the open application when a colleague decides it', async () => {
    const { id } = await server.createApplication(await server.createCandidate());
    const [staff, colleague] = [await server.createStaff(), await server.createStaff()];
    await renderApp({ user: staff, path: '/staff/applications', window: TABLET_WINDOW });
    await screen.findByRole('button', { name: 'Accepter' });

    await colleague.client.acceptApplication({ params: { id } });

    await screen.findByText('Tout est traité');
    expect(await screen.findByRole('button', { name: 'Créer la mission' })).toBeOnTheScreen();
  });

  it("schedules an interview at the branch's address", async () => {
    const candidate = await server.createCandidate();
    const { id } = await server.createApplication(candidate);
    await renderApp({ user: await server.createStaff(), path: '/staff/applications' });

    await pressButton(/Inès Benali/);
    await pressButton('Entretien');
    await pickDateTime('Date', '2027-01-12');
    await pickDateTime('Heure', '10:30');
    await pressButton('Inviter Inès');

    await screen.findByRole('button', { name: 'Reporter' });
    expect((await candidate.client.getApplication({ params: { id } })).interview).toEqual(
      server.TEST_INTERVIEW,
    );
  });
});
