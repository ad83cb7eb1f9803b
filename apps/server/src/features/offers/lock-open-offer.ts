import type { Transaction } from '../../database/create-database';
import { ConflictError, NotFoundError } from '../../http/errors';

/** Keeps the offer open until the transaction ends. Throws 409 if it is closed. */
export async function lockOpenOffer(
  transaction: Transaction,
  offerId: string,
): Promise<{ branchId: string }> {
  const offer = await transaction
    .selectFrom('offers')
    .select(['branchId', 'status'])
    .where('id', '=', offerId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('Offer', offerId));
  if (offer.status !== 'open') {
    throw new ConflictError(
      'offer_closed',
      `Offer ${offerId} has status ${offer.status}; expected open`,
    );
  }
  return offer;
}
