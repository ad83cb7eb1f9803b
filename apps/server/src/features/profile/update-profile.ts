import type { Profile, UpdateProfileRequest } from '@relais/contracts';

import { publishUserChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { getCommune } from '../communes/get-commune';
import { getProfile } from './get-profile';

export function updateProfile(
  { database, config }: Services,
  userId: string,
  { communeCode, ...preferences }: UpdateProfileRequest,
): Promise<Profile> {
  const canStorePosition = preferences.shareLocation && config.featureFlags.near_me_search;
  const columns = {
    ...preferences,
    desiredJobs: [...new Set(preferences.desiredJobs)],
    sectors: [...new Set(preferences.sectors)],
    availableFrom: preferences.availableFrom ?? null,
    ...(!canStorePosition && { latitude: null, longitude: null }),
  };

  return database.transaction().execute(async (transaction) => {
    await getCommune(transaction, communeCode);
    await transaction.updateTable('users').set({ communeCode }).where('id', '=', userId).execute();
    await transaction
      .insertInto('profiles')
      .values({ userId, ...columns })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
      .execute();
    await publishUserChange(transaction, userId, ['users']);
    return getProfile(transaction, userId);
  });
}
