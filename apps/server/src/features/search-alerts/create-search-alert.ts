import {
  CONTRACT_TYPES,
  MAX_SEARCH_ALERT_COUNT,
  normalizeSearchText,
  SECTORS,
  type CreateSearchAlertRequest,
  type OfferSearch,
  type SearchAlert,
} from '@relais/contracts';

import { claimRequestId } from '../../database/idempotency';
import { ConflictError } from '../../http/errors';
import { publishChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { getLocalDate } from '../../time-zones';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { lockUser } from '../auth/staff-access';
import { COMMUNE_COLUMNS } from '../communes/get-commune';
import { resolveSearchArea } from '../offers/search/search-area';
import { buildDistanceKm } from '../offers/search/search-statement';
import { getSearchAlert, listSearchAlerts } from './list-search-alerts';
import { getLastOfferSequenceNumber } from './offer-sequence-numbers';

type AlertCriteria = Omit<SearchAlert, 'id'>;

async function resolveCriteria(
  services: Services,
  userId: string,
  search: OfferSearch,
): Promise<AlertCriteria> {
  const { origin, city, radiusKm } = await resolveSearchArea(services, userId, search);
  const commune = await services.database
    .selectFrom('communes')
    .select(COMMUNE_COLUMNS)
    .$if(city !== null, (query) => query.where('name', '=', city))
    .orderBy(buildDistanceKm(origin))
    .limit(1)
    .executeTakeFirstOrThrow();
  return {
    keyword: search.keyword ?? null,
    sectors: SECTORS.filter((sector) => search.sector?.includes(sector)),
    contractTypes: CONTRACT_TYPES.filter((type) => search.contractType?.includes(type)),
    commune,
    radiusKm,
  };
}

function getCriteriaKey({
  keyword,
  sectors,
  contractTypes,
  commune,
  radiusKm,
}: AlertCriteria): string {
  return JSON.stringify([
    normalizeSearchText(keyword ?? ''),
    sectors,
    contractTypes,
    commune.code,
    radiusKm,
  ]);
}

function assertCanAddAlert(alerts: SearchAlert[], criteria: AlertCriteria): void {
  const duplicate = alerts.find((alert) => getCriteriaKey(alert) === getCriteriaKey(criteria));
  if (duplicate) {
    throw new ConflictError(
      'search_alert_exists',
      `SearchAlert ${duplicate.id} has the same criteria`,
    );
  }
  if (alerts.length >= MAX_SEARCH_ALERT_COUNT) {
    throw new ConflictError(
      'search_alert_limit_reached',
      `The user has ${alerts.length} search alerts; the limit is ${MAX_SEARCH_ALERT_COUNT}`,
      { limit: MAX_SEARCH_ALERT_COUNT },
    );
  }
}

export async function createSearchAlert(
  services: Services,
  { id: userId, timeZone }: AuthenticatedUser,
  { id, search }: CreateSearchAlertRequest,
): Promise<SearchAlert> {
  const criteria = await resolveCriteria(services, userId, search);
  // The stored request hash covers `criteria`: a position could be recovered from a hash of `search`.
  const request = { id, criteria };
  const { commune, ...columns } = criteria;
  const createdAt = services.clock.getCurrentTime();
  return services.database.transaction().execute(async (transaction) => {
    if ((await claimRequestId(transaction, userId, 'SearchAlert', request)) === 'new') {
      await lockUser(transaction, userId);
      assertCanAddAlert(await listSearchAlerts(transaction, userId), criteria);
      await transaction
        .insertInto('searchAlerts')
        .values({
          ...columns,
          id,
          userId,
          communeCode: commune.code,
          lastOfferSequenceNumber: await getLastOfferSequenceNumber(transaction),
          nextCheckDate: getLocalDate(createdAt, timeZone),
          createdAt,
        })
        .execute();
      await publishChange(transaction, { topics: ['search_alerts'], userId });
    }
    return getSearchAlert(transaction, userId, id);
  });
}
