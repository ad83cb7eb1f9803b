import { createNotification } from '../../fixtures';
import { allowSignedIn } from '../expected-statuses';

export const accessCases = {
  listNotifications: { expected: allowSignedIn(200) },
  markAllNotificationsRead: { expected: allowSignedIn(204) },
  markNotificationRead: {
    expected: { ...allowSignedIn(404), owner: 204 },
    createInput: async ({ owner }) => ({ params: { id: (await createNotification(owner)).id } }),
  },
};
