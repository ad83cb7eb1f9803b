import { getDistanceKm, type Offer } from '@relais/contracts';

import { NotFoundError } from '../../http/errors';
import type { Services } from '../../services';
import { getBranch } from '../branches/get-branch';
import { OFFER_CONTENT_COLUMNS } from './offer-columns';
import { getDefaultSearchArea } from './search/search-area';

export async function getOffer(
  services: Services,
  userId: string,
  offerId: string,
): Promise<Offer> {
  const { database } = services;
  const offer = await database
    .selectFrom('offers')
    .leftJoin('applications', (join) =>
      join.onRef('offerId', '=', 'offers.id').on('userId', '=', userId),
    )
    .select([...OFFER_CONTENT_COLUMNS, 'latitude', 'longitude', 'applications.id as applicationId'])
    .where('offers.id', '=', offerId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Offer', offerId));
  const [branch, { origin }] = await Promise.all([
    getBranch(services, offer.branchId),
    getDefaultSearchArea(database, userId),
  ]);
  return {
    ...offer,
    branch,
    distanceKm: Math.round(getDistanceKm(origin, offer)),
  };
}
