import type { NotificationCategory, PushSettings } from '@relais/contracts';

import type { Services } from '../../services';

export async function getPushSettings(
  { database }: Services,
  userId: string,
): Promise<PushSettings> {
  const rows = await database
    .selectFrom('mutedPushCategories')
    .select('category')
    .where('userId', '=', userId)
    .execute();
  return { mutedCategories: rows.map(({ category }) => category) };
}

export async function updatePushSetting(
  { database }: Services,
  userId: string,
  { category, isMuted }: { category: NotificationCategory; isMuted: boolean },
): Promise<void> {
  if (isMuted) {
    await database
      .insertInto('mutedPushCategories')
      .values({ userId, category })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await database
      .deleteFrom('mutedPushCategories')
      .where('userId', '=', userId)
      .where('category', '=', category)
      .execute();
  }
}
