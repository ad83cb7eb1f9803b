import { applyNonBreakingSpaces, type NotificationCategory } from '@relais/contracts';
import { subSeconds } from 'date-fns/subSeconds';

import type { Database } from '../../database/create-database';
import { enqueueJob, type Job } from '../../jobs/job';
import { TOKEN_LIFETIMES_SECONDS } from '../auth/tokens';

interface SendPushPayload {
  userId: string;
  notificationId: string;
  authSessionId: string;
}

export const sendPushJob: Job<SendPushPayload> = {
  name: 'send_push',
  leaseSeconds: 60,
  async runJob({ database, clock, pushSender }, { userId, notificationId, authSessionId }) {
    // Read at each attempt: the authSession may have ended, or its token moved to another user.
    const row = await database
      .selectFrom('deviceTokens')
      .innerJoin('authSessions', 'authSessions.id', 'deviceTokens.authSessionId')
      .innerJoin('users', 'users.id', 'authSessions.userId')
      .innerJoin('notifications', 'notifications.userId', 'users.id')
      .select(['token', 'platform', 'locale', 'texts', 'path'])
      .where('authSessionId', '=', authSessionId)
      .where('notifications.id', '=', notificationId)
      .where(
        'lastUsedAt',
        '>',
        subSeconds(clock.getCurrentTime(), TOKEN_LIFETIMES_SECONDS.refresh).toISOString(),
      )
      .executeTakeFirst();
    if (!row) return;

    const { token, platform, path } = row;
    const { title, body } = row.texts[row.locale];
    const result = await pushSender.sendPush({
      token,
      platform,
      title: applyNonBreakingSpaces(title),
      body: applyNonBreakingSpaces(body),
      data: { notificationId, userId, path },
    });
    if (result === 'invalid_token')
      await database.deleteFrom('deviceTokens').where('token', '=', token).execute();
  },
};

/** Adds one job a device, so a retry for one device sends nothing twice to another. */
export async function enqueuePushes(
  database: Database,
  {
    id: notificationId,
    userId,
    category,
  }: { id: string; userId: string; category: NotificationCategory },
): Promise<void> {
  const mutedUserIds = database
    .selectFrom('mutedPushCategories')
    .select('userId')
    .where('userId', '=', userId)
    .where('category', '=', category);
  const devices = await database
    .selectFrom('deviceTokens')
    .innerJoin('authSessions', 'authSessions.id', 'deviceTokens.authSessionId')
    .select('authSessionId')
    .where('userId', '=', userId)
    .where('userId', 'not in', mutedUserIds)
    .execute();
  for (const { authSessionId } of devices)
    await enqueueJob(database, sendPushJob, { userId, notificationId, authSessionId });
}
