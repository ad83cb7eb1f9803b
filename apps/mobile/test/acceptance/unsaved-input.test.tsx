import { screen } from '@testing-library/react-native';

import { openAsStaff } from '../open-as-user';
import { renderApp, TABLET_WINDOW } from '../render-app';
import { fillField, pressButton } from '../user-actions';

it('asks before staff leave an unsent message', async () => {
  await server.sendMessage(await server.createCandidate(), { text: 'Je serai en retard' });
  await openAsStaff('/staff/messages');
  await pressButton(/Je serai en retard/);
  await fillField('Votre message', 'Merci de nous prévenir');

  await pressButton('Retour');

  expect(await screen.findByText('Ce que vous avez saisi sera perdu.')).toBeOnTheScreen();
});

it('asks before another thread replaces an unsent message in the detail pane', async () => {
  const candidate = await server.createCandidate();
  await server.sendMessage(await server.createCandidate(), { text: 'Je serai en retard' });
  await renderApp({
    user: await server.createStaff(),
    path: `/staff/messages?selectedId=${candidate.id}`,
    window: TABLET_WINDOW,
  });
  await fillField('Votre message', 'Votre contrat est prêt');

  await pressButton(/Je serai en retard/);

  expect(await screen.findByText('Ce que vous avez saisi sera perdu.')).toBeOnTheScreen();
});

it('asks before staff leave a selection of assignments to extend', async () => {
  await server.createAssignment(await server.createTempWorker());
  await openAsStaff('/staff/assignments');
  await pressButton('Prolonger des missions');
  await pressButton('Tout choisir');
  await screen.findByRole('button', { name: 'Tout retirer' });

  await pressButton('Retour');

  expect(await screen.findByText('Ce que vous avez saisi sera perdu.')).toBeOnTheScreen();
});
