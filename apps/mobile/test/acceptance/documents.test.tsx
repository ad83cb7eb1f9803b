import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { importFiles, photographPages, sendPhotographedPages } from '../document-actions';
import { renderApp } from '../render-app';
import { fillField, pickDateTime, pressButton } from '../user-actions';

let candidate;
let staff;

beforeEach(async () => {
  candidate = await server.createCandidate();
  staff = await server.createStaff();
});

function openBankDocument() {
  return renderApp({ user: candidate, path: '/documents/bank' });
}

async function waitForPendingVersion(type = 'bank') {
  await screen.findByText('En vérification');
  return (await server.getDocumentRow(candidate, type)).latestVersion;
}

describe('My file', () => {
  it('AC5: shows the bank row as pending and stores two pages of at most 2 MB', async () => {
    await renderApp({ user: candidate, path: '/documents' });
    await pressButton('RIB');

    await sendPhotographedPages(2);
    const { files } = await waitForPendingVersion();
    await pressButton('Retour');

    expect(await screen.findByRole('button', { name: 'RIB' })).toHaveTextContent(/En vérification/);
    expect(files.map(({ sizeBytes }) => sizeBytes <= 2_000_000)).toEqual([true, true]);
  });

  it('AC6: notifies a rejection and shows its reason on the open screen', async () => {
    const { id } = await server.createDocument(candidate, { type: 'bank', status: 'pending' });
    await renderApp({ user: candidate, path: '/documents' });
    await screen.findByText('En vérification');

    await staff.client.rejectDocument({ params: { id }, body: { reasonCode: 'blurred' } });
    await screen.findByText('Refusé');

    expect(await screen.findByRole('button', { name: 'RIB' })).toHaveTextContent(
      /Refusé.*Photo floue/,
    );
    expect(await server.getNotificationTypes(candidate)).toEqual(['document_rejected']);
  });

  it('AC7: shows a medical document that ended yesterday as expired', async () => {
    await server.createDocument(candidate, { type: 'medical', expiresAt: '2027-01-07' });

    await renderApp({ user: candidate, path: '/documents' });

    expect(await screen.findByRole('button', { name: 'Visite médicale' })).toHaveTextContent(
      /Expiré/,
    );
  });

  it('says that the previous version is valid after a rejected replacement', async () => {
    await server.createDocument(candidate);
    const { id } = await server.submitDocument(candidate);
    await staff.client.rejectDocument({ params: { id }, body: { reasonCode: 'incomplete' } });

    await renderApp({ user: candidate, path: '/documents' });

    expect(await screen.findByRole('button', { name: 'Pièce d’identité' })).toHaveTextContent(
      /Refusé.*Incomplet.*reste valable/,
    );
  });

  it('opens a sent page in a viewer that zooms', async () => {
    await server.submitDocument(candidate, { type: 'bank' });
    await openBankDocument();

    await pressButton(/^Page 1/);
    await pressButton('Agrandir');

    expect(screen.getByRole('button', { name: 'Réduire' })).toBeEnabled();
  });
});

describe('capture', () => {
  it('stores the page cropped and rotated', async () => {
    await openBankDocument();
    await photographPages(1);

    const handle = await screen.findByLabelText('Recadrer, coin supérieur gauche');
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    await pressButton('Pivoter');
    await pressButton('Envoyer la page');

    const { files } = await waitForPendingVersion();
    const content = await server.downloadFile(candidate, files[0].id);
    expect(await server.getImageSize(content)).toEqual({ width: 760, height: 570 });
  });

  it('replaces the selected page on a retake', async () => {
    await openBankDocument();
    await photographPages(2);

    await pressButton('Reprendre');
    await pressButton('Prendre la photo');

    expect(await screen.findByText('Envoyer les 2 pages')).toBeOnTheScreen();
  });

  it('does not send a deleted page', async () => {
    await openBankDocument();
    await photographPages(2);

    await pressButton('Supprimer');
    await pressButton('Supprimer la page');
    await pressButton('Envoyer la page');

    expect((await waitForPendingVersion()).files).toMatchObject([{ fileName: 'page-2.jpg' }]);
  });

  it('sends the label and the expiry date of another document', async () => {
    await renderApp({ user: candidate, path: '/documents/other' });
    await photographPages(1);

    await fillField('Nom du document', 'CACES 3');
    await pickDateTime('Date d’expiration', '2029-01-07');
    await pressButton('Envoyer la page');

    expect(await waitForPendingVersion('other')).toMatchObject({
      label: 'CACES 3',
      expiresAt: '2029-01-07',
    });
  });

  it('makes one PDF CV from photographed pages', async () => {
    await renderApp({ user: candidate, path: '/cv' });

    await photographPages(2, 'Photographier les pages');
    await pressButton('Envoyer les 2 pages');
    await pressButton('Ouvrir');

    expect(await screen.findByText('%PDF')).toBeOnTheScreen();
  });

  it('asks before the system back action discards the pages', async () => {
    await renderApp({ user: candidate, path: '/documents' });
    await pressButton(/^RIB/);
    await photographPages(1);

    act(() => router.back());

    expect(await screen.findByText('La page ajoutée sera perdue.')).toBeOnTheScreen();
  });

  it('falls back to import when the camera is denied', async () => {
    const device = await openBankDocument();
    device.camera.isGranted = false;
    await pressButton('Prendre en photo');
    await screen.findByRole('button', { name: 'Ouvrir les réglages' });

    await importFiles(device, { fileName: 'rib.pdf', content: await server.createPdf() });
    await pressButton('Envoyer le fichier');

    expect((await waitForPendingVersion()).files).toMatchObject([{ fileName: 'rib.pdf' }]);
  });

  it.each([
    ['an undecodable image', [{ contentType: 'image/jpeg', content: 'text' }], /endommagé/],
    ['a PDF above 10 MiB', [{ content: Buffer.alloc(10 * 1_048_576 + 1) }], /dépasse 10/],
    ['five files', Array(5).fill({ content: '%PDF' }), /4 au maximum/],
  ])('names the cause when importing %s', async (_description, files, expectedMessage) => {
    const device = await openBankDocument();

    await importFiles(device, ...files);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
