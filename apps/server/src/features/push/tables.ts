import type { DeviceToken, NotificationCategory } from '@relais/contracts';

import type { Timestamp } from '../../database/column-types';

export interface PushTables {
  deviceTokens: DeviceToken & { authSessionId: string; updatedAt: Timestamp };
  mutedPushCategories: { userId: string; category: NotificationCategory };
}
