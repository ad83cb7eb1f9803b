import { DEFAULT_RADIUS_KM, type OfferSearch, type Position } from '@relais/contracts';

import type { Database } from '../../../database/create-database';
import type { Services } from '../../../services';
import { getCommune } from '../../communes/get-commune';
import { assertFeatureEnabled } from '../../config/assert-feature-enabled';

export interface SearchArea {
  origin: Position;
  /** Null when `origin` is the phone's position. */
  city: string | null;
  radiusKm: number;
}

/** The user's commune, or their branch's until they choose one, and their mobility radius. */
export async function getDefaultSearchArea(
  database: Database,
  userId: string,
): Promise<SearchArea> {
  const { city, radiusKm, ...origin } = await database
    .selectFrom('users')
    .innerJoin('branches', 'branches.id', 'users.branchId')
    .innerJoin('communes', (join) =>
      join.on('communes.code', '=', ({ fn }) =>
        fn.coalesce('users.communeCode', 'branches.communeCode'),
      ),
    )
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['communes.name as city', 'communes.latitude', 'communes.longitude', 'radiusKm'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { origin, city, radiusKm: radiusKm ?? DEFAULT_RADIUS_KM };
}

export async function resolveSearchArea(
  { database, config }: Services,
  userId: string,
  { latitude, longitude, communeCode, radiusKm }: OfferSearch,
): Promise<SearchArea> {
  const resolveRadiusKm = async (): Promise<number> =>
    radiusKm ?? (await getDefaultSearchArea(database, userId)).radiusKm;
  if (latitude !== undefined && longitude !== undefined) {
    assertFeatureEnabled(config, 'near_me_search');
    return { origin: { latitude, longitude }, city: null, radiusKm: await resolveRadiusKm() };
  }
  if (communeCode) {
    const commune = await getCommune(database, communeCode);
    return { origin: commune, city: commune.name, radiusKm: await resolveRadiusKm() };
  }
  const defaultArea = await getDefaultSearchArea(database, userId);
  return { ...defaultArea, radiusKm: radiusKm ?? defaultArea.radiusKm };
}
