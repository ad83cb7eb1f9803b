import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Modal, Pressable, Text, TextInput, View } from 'react-native';

import { openPath } from '../../src/navigation/worker-tabs';
import { photographPages, sendPhotographedPages } from '../document-actions';
import { createFakeDevice } from '../fakes/create-fake-device';
import { openAsWorker } from '../open-as-user';
import { renderApp } from '../render-app';
import { findAccessibilityFaults } from '../screen-checks';
import { fillField, pickDateTime, pressButton, selectOption } from '../user-actions';

const DISCARD_TITLE = 'Quitter sans enregistrer ?';

async function openFilledSheet() {
  await openAsWorker('/hours');
  await pressButton('Saisir mes heures du jour');
  await pickDateTime('Fin', '17:30');
}

function pressAndroidBackInSheet() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

describe('sheets', () => {
  it('asks before closing a filled sheet', async () => {
    await openFilledSheet();

    await pressButton('Fermer');

    expect(await screen.findByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  it('closes only the top sheet on Android back', async () => {
    await openFilledSheet();
    await pressButton('Fermer');
    await screen.findByText(DISCARD_TITLE);

    pressAndroidBackInSheet();

    expect(await screen.findByRole('button', { name: 'Fin, 17:30' })).toBeOnTheScreen();
  });

  it('closes both sheets when the input is discarded', async () => {
    await openFilledSheet();
    await pressButton('Fermer');

    await pressButton('Quitter sans enregistrer');

    await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0));
  });

  it('does not cover the screen that a link opens', async () => {
    await openFilledSheet();

    act(() => router.push('/notifications'));

    await screen.findByRole('heading', { name: 'Notifications' });
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });
});

describe('back button', () => {
  it('leaves a filled form once the user confirms', async () => {
    await openAsWorker('/', { workedMinutes: 20 * 60 });
    await pressButton(/120 €/);
    await fillField(/^Note pour l’agence/, 'Loyer');

    await pressButton('Retour');
    await pressButton('Quitter sans enregistrer');

    expect(await screen.findByRole('heading', { name: 'Bonjour Malik' })).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('asks before a link to a tab discards a form under another screen', async () => {
    await openAsWorker('/advances/new', { workedMinutes: 20 * 60 });
    await fillField(/^Note pour l’agence/, 'Loyer');
    act(() => openPath('/cv'));
    await screen.findByRole('heading', { name: 'Mon CV' });

    act(() => openPath('/messages'));
    await pressButton('Quitter sans enregistrer');

    expect(await screen.findByText('Écrivez à votre agence')).toBeOnTheScreen();
  });

  it('opens a shared offer from a cold start, above Home', async () => {
    const offer = await server.createOffer();
    await openAsWorker(`/offers/${offer.id}`);
    await screen.findByRole('heading', { name: `${offer.title} (H/F)` });

    await pressButton('Retour');

    expect(await screen.findByRole('tab', { name: 'Accueil' })).toBeSelected();
  });
});

describe('end of the session', () => {
  async function revokeOtherSessions(user) {
    const { client } = await server.signInUser(user);
    await client.changePassword({
      body: { currentPassword: user.password, newPassword: 'Nouveau2027' },
    });
  }

  it('leaves a form with unsaved input for Welcome', async () => {
    const { worker } = await openAsWorker('/settings/password');
    await fillField('Mot de passe actuel', 'unsaved');

    await revokeOtherSessions(worker);

    expect(await screen.findByRole('button', { name: 'Créer mon compte' })).toBeOnTheScreen();
  });

  it('deletes unsent photos from the cache', async () => {
    const user = await server.createCandidate();
    const device = await renderApp({ user, path: '/documents/bank' });
    await photographPages(1);

    await revokeOtherSessions(user);

    await screen.findByRole('button', { name: 'Créer mon compte' });
    expect(device.fileStore.listCachedUris()).toEqual([]);
  });
});

it('deletes the photos of a sent document from the cache', async () => {
  const device = await renderApp({ user: await server.createCandidate(), path: '/documents/bank' });

  await sendPhotographedPages(2);

  await screen.findByText('En vérification');
  expect(device.fileStore.listCachedUris()).toEqual([]);
});

it('returns to Home from the error boundary', async () => {
  const device = createFakeDevice();
  device.camera.CameraView = () => {
    throw new Error('CameraView failed to render');
  };
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => undefined);
  await renderApp({ user: await server.createCandidate(), device });
  await screen.findByRole('tab', { name: 'Accueil' });
  act(() => router.push('/documents/bank'));
  await pressButton('Prendre en photo');
  await screen.findByText('Un problème est survenu');

  await pressButton('Réessayer');

  expect(await screen.findByRole('tab', { name: 'Accueil' })).toBeSelected();
});

it('applies the chosen appearance to system dialogs', async () => {
  const { device } = await openAsWorker('/settings');

  await selectOption('Apparence', 'Sombre');

  await waitFor(() =>
    expect(device.applyNativeTheme.mock.lastCall).toMatchObject([{ appearance: 'dark' }]),
  );
});

describe('accessibility', () => {
  it('announces a field error', async () => {
    await renderApp({ path: '/sign-up' });

    await fillField('Mot de passe', 'sanschiffre');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Ajoutez au moins un chiffre.',
      ),
    );
  });

  it.each([
    [
      'has no role',
      <Pressable key="role">
        <Text>Send</Text>
      </Pressable>,
    ],
    ['has no accessible name', <TextInput key="name" />],
    ['no checked state', <Pressable key="state" role="switch" aria-label="Alerts" />],
    [
      'is inside an accessible view',
      <View key="nested" accessible>
        <Pressable role="button" aria-label="Send" />
      </View>,
    ],
  ])('reports the fault "%s"', (expectedFault, element) => {
    expect(findAccessibilityFaults(render(element).toJSON())).toEqual([
      expect.stringContaining(expectedFault),
    ]);
  });
});
