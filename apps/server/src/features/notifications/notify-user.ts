import type { NotificationCategory } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { publishChange } from '../../live-events/publish-change';
import { enqueuePushes } from '../push/enqueue-pushes';
import type { NotificationTexts } from './tables';

export interface NotificationContent {
  /** snake_case, such as `document_rejected`. */
  type: string;
  category: NotificationCategory;
  /** The app route to open. */
  path: string;
  /** Also the push text, which a locked phone shows: no amount, document content or message text. */
  texts: NotificationTexts;
  /** The person whom a staff notification is about; their purge deletes it. */
  subjectUserId?: string;
}

/** Adds a notification and its pushes, in the transaction of the change that it reports. */
export async function notifyUser(
  database: Database,
  userId: string,
  content: NotificationContent,
  createdAt: Date,
): Promise<void> {
  const notification = await database
    .insertInto('notifications')
    .values({ ...content, userId, texts: JSON.stringify(content.texts), createdAt })
    .returning(['id', 'userId', 'category'])
    .executeTakeFirstOrThrow();
  await enqueuePushes(database, notification);
  await publishChange(database, { topics: ['notifications'], userId });
}

/** Notifies every active staff member of a branch. */
export async function notifyBranch(
  database: Database,
  branchId: string,
  content: Required<NotificationContent>,
  createdAt: Date,
): Promise<void> {
  const staffMembers = await database
    .selectFrom('staffBranches')
    .innerJoin('users', 'users.id', 'staffBranches.userId')
    .select('users.id')
    .where('staffBranches.branchId', '=', branchId)
    .where('deactivatedAt', 'is', null)
    .execute();
  for (const { id } of staffMembers) await notifyUser(database, id, content, createdAt);
}
