import type { Message, Page } from '@relais/contracts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';
import type { Tables } from '../../database/tables';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getManagedUser } from '../auth/staff-access';
import { STORED_FILE_COLUMNS } from '../files/store-file';

export function selectMessages(
  database: Database,
): SelectQueryBuilder<Tables, 'messages' | 'users', Message> {
  return database
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .select((builder) => [
      'messages.id',
      'text',
      'sentAt',
      'readAt',
      'users.firstName as senderFirstName',
      sql<boolean>`sender_id <> user_id`.as('isFromStaff'),
      jsonObjectFrom(
        builder
          .selectFrom('files')
          .select(STORED_FILE_COLUMNS)
          .whereRef('files.id', '=', 'messages.fileId'),
      ).as('file'),
    ]);
}

export function listMessages(
  { database }: Services,
  userId: string,
  cursor?: string,
): Promise<Page<Message>> {
  return fetchPage(selectMessages(database).where('userId', '=', userId), {
    cursor,
    sortKeys: ['sentAt', 'messages.id'],
    direction: 'desc',
  });
}

export async function listStaffMessages(
  services: Services,
  staff: AuthenticatedUser,
  userId: string,
  cursor?: string,
): Promise<Page<Message>> {
  await getManagedUser(services.database, staff, userId);
  return listMessages(services, userId, cursor);
}
