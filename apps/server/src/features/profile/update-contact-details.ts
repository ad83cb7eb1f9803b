import type { ContactDetails, User } from '@relais/contracts';

import { publishUserChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { getUser } from '../auth/get-user';
import { resolvePostcode } from '../communes/get-commune';

export function updateContactDetails(
  { database }: Services,
  userId: string,
  contactDetails: ContactDetails,
): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    const hasMoved = (await getUser(transaction, userId)).postcode !== contactDetails.postcode;
    const communeCode = hasMoved
      ? await resolvePostcode(transaction, contactDetails.postcode)
      : undefined;
    await transaction
      .updateTable('users')
      .set({ ...contactDetails, communeCode })
      .where('id', '=', userId)
      .execute();
    await publishUserChange(transaction, userId, ['users']);
    return getUser(transaction, userId);
  });
}
