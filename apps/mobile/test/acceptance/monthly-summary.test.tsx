import { screen } from '@testing-library/react-native';

import { openAsWorker } from '../open-as-user';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

it.each(['/pay', '/hours'])(
  'opens from %s on an estimate for the month to declare',
  async (path) => {
    const user = await server.createTempWorker({ assignment: { startDate: '2026-12-01' } });
    await server.createTimeEntry(user.assignment, { workDate: '2026-12-15' });
    await renderApp({ user, path });

    await pressButton(/^Récapitulatif du mois/);

    expect(await screen.findAllByText('84,00 €')).toHaveLength(2);
    expect(screen.getByText(/^Hors primes.*fin de mission/)).toBeOnTheScreen();
  },
);

it('names the days that await approval', async () => {
  await openAsWorker('/monthly-summary', { workedMinutes: 7 * 60, timeEntryStatus: 'submitted' });

  await pressButton('Mois suivant');

  expect(await screen.findByText('Dont 7 h en attente de validation')).toBeOnTheScreen();
  expect(screen.getByText('Lun. 4 janv.')).toBeOnTheScreen();
});
