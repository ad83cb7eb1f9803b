import type { Localized, NotificationCategory } from '@relais/contracts';
import type { Generated } from 'kysely';

import type { Json, Timestamp } from '../../database/column-types';

export type NotificationTexts = Localized<{ title: string; body: string }>;

export interface NotificationsTables {
  notifications: {
    id: Generated<string>;
    userId: string;
    /** The person whom a staff notification is about. */
    subjectUserId: string | null;
    type: string;
    category: NotificationCategory;
    texts: Json<NotificationTexts>;
    path: string;
    createdAt: Timestamp;
    readAt: Timestamp | null;
  };
}
