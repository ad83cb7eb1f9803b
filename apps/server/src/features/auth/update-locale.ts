import type { Locale } from '@relais/contracts';

import type { Services } from '../../services';

export async function updateLocale(
  { database }: Services,
  userId: string,
  locale: Locale,
): Promise<void> {
  await database.updateTable('users').set({ locale }).where('id', '=', userId).execute();
}
