import { boolean, object, string, type InferType } from 'yup';

import { createEnumSchema } from '../../validation/fields';

export const NOTIFICATION_CATEGORIES = [
  'applications',
  'offers',
  'documents',
  'assignments',
  'pay',
  'messages',
  'account',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const notificationSchema = object({
  id: string().required(),
  type: string().required(),
  category: createEnumSchema(NOTIFICATION_CATEGORIES).required(),
  /** `title` and `body` are in the user's locale. */
  title: string().required(),
  body: string().required(),
  /** The app route that the notification opens. */
  path: string().required(),
  isRead: boolean().required(),
  createdAt: string().required(),
});
export type UserNotification = InferType<typeof notificationSchema>;
