import { screen } from '@testing-library/react-native';

import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from '../render-app';
import { fillField, pickDateTime, pressButton, pressControl } from '../user-actions';

let candidate;
let staff;
let oldestDocument;

beforeEach(async () => {
  [candidate, staff] = await Promise.all([server.createCandidate(), server.createStaff()]);
  oldestDocument = await server.submitDocument(candidate, { type: 'identity' });
  await server.submitDocument(candidate, { type: 'medical' });
  await server.submitDocument(candidate, { type: 'bank' });
});

async function openSecondDocument(window) {
  await renderApp({ user: staff, path: '/staff/documents', window });
  await pressButton('Visite médicale');
  await screen.findByText('2 sur 3');
}

it.each([
  ['tablet', TABLET_WINDOW],
  ['phone', PHONE_WINDOW],
])('moves to the next document with its position and count on a %s', async (_name, window) => {
  await openSecondDocument(window);

  await pressButton(/^Valider/);

  expect(await screen.findByText('2 sur 2')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'RIB' })).toBeOnTheScreen();
});

it('approves with a corrected expiry date', async () => {
  await openSecondDocument(TABLET_WINDOW);

  await pickDateTime('Expiration', '2029-01-07');
  await pressButton('Valider le document');
  await screen.findByText(/pièce validée/);

  const { approvedVersion } = await server.getDocumentRow(candidate, 'medical');
  expect(approvedVersion.expiresAt).toBe('2029-01-07');
});

it.each([
  ['button', 'Document suivant'],
  ['tab', 'Traités'],
])('asks before the %s %j discards a typed comment', async (role, name) => {
  await openSecondDocument(TABLET_WINDOW);
  await fillField('Message pour Inès', 'Elle date de 2019.');

  await pressControl(role, name);

  expect(await screen.findByText('Quitter sans enregistrer ?')).toBeOnTheScreen();
});

it('asks for a reason before rejecting', async () => {
  await openSecondDocument(TABLET_WINDOW);

  await pressButton('Refuser et prévenir Inès');

  expect(await screen.findByText('Choisissez le motif du refus.')).toBeOnTheScreen();
});

it('rejects with a reason and a comment on a phone', async () => {
  await openSecondDocument(PHONE_WINDOW);

  await pressButton('Refuser');
  await pressControl('radio', 'Trop ancien');
  await fillField('Message pour Inès', 'Elle date de 2019.');
  await pressButton('Refuser et prévenir Inès');
  await screen.findByText(/pièce refusée/);

  const { latestVersion } = await server.getDocumentRow(candidate, 'medical');
  expect(latestVersion).toMatchObject({
    rejectReasonCode: 'outdated',
    rejectComment: 'Elle date de 2019.',
  });
});

it('keeps the open document when a colleague decides it', async () => {
  const colleague = await server.createStaff();
  await renderApp({ user: staff, path: '/staff/documents', window: TABLET_WINDOW });
  await screen.findByText('1 sur 3');

  await colleague.client.approveDocument({ params: { id: oldestDocument.id }, body: {} });
  await screen.findByText('À vérifier (2)');

  expect(screen.getByRole('heading', { name: 'Pièce d’identité' })).toBeOnTheScreen();
});
