import type { Page, StaffOffer, StaffOfferQuery, StaffOfferSummary } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';
import { NotFoundError } from '../../http/errors';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { OFFER_CONTENT_COLUMNS, OFFER_TERMS_COLUMNS } from './offer-columns';
import { buildTextQuery, extractKeywordWords, resolveKeyword } from './search/resolve-keyword';

const APPLICATION_COUNT =
  sql<number>`(select count(*) from applications where offer_id = offers.id)`.as(
    'applicationCount',
  );

export async function listStaffOffers(
  database: Database,
  staff: AuthenticatedUser,
  { status = 'open', keyword, cursor }: StaffOfferQuery,
): Promise<Page<StaffOfferSummary>> {
  const textQuery =
    status === 'open'
      ? (await resolveKeyword(database, keyword)).textQuery
      : buildTextQuery(extractKeywordWords(keyword));
  const offersQuery = database
    .selectFrom('offers')
    .select([...OFFER_TERMS_COLUMNS, 'createdAt', APPLICATION_COUNT])
    .where('branchId', 'in', staff.staffBranchIds)
    .where('status', '=', status)
    .$if(!!textQuery, (query) =>
      query.where('searchVector', '@@', sql<string>`${textQuery}::tsquery`),
    );
  return fetchPage(offersQuery, { cursor, sortKeys: ['createdAt', 'id'], direction: 'desc' });
}

export function getStaffOffer(
  database: Database,
  staff: AuthenticatedUser,
  offerId: string,
): Promise<StaffOffer> {
  return database
    .selectFrom('offers')
    .select([...OFFER_CONTENT_COLUMNS, 'communeCode', APPLICATION_COUNT])
    .where('id', '=', offerId)
    .where('branchId', 'in', staff.staffBranchIds)
    .executeTakeFirstOrThrow(() => new NotFoundError('Offer', offerId));
}
