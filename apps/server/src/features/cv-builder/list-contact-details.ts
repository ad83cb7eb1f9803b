import { formatPhoneNumber } from '@relais/contracts';

import type { Database } from '../../database/create-database';

/** The phone number, email and city, as the CV prints them. */
export async function listContactDetails(database: Database, userId: string): Promise<string[]> {
  const { phone, email, city } = await database
    .selectFrom('users')
    .leftJoin('communes', 'communes.code', 'users.communeCode')
    .select(['phone', 'email', 'communes.name as city'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return [phone && formatPhoneNumber(phone), email, city].filter((detail) => detail !== null);
}
