import { formatFullName, type PersonSummary } from '@relais/contracts';

import type { NotificationContent } from '../notifications/notify-user';

export const STAFF_MESSAGE_NOTIFICATION: NotificationContent = {
  type: 'message_received',
  category: 'messages',
  path: '/messages',
  texts: {
    fr: { title: 'Nouveau message', body: 'Votre agence vous a écrit.' },
    en: { title: 'New message', body: 'Your branch has written to you.' },
  },
};

export function buildWorkerMessageNotification(
  person: PersonSummary,
): Required<NotificationContent> {
  return {
    ...STAFF_MESSAGE_NOTIFICATION,
    subjectUserId: person.id,
    path: `/staff/messages/${person.id}`,
    texts: {
      fr: { title: 'Nouveau message', body: `${formatFullName(person)} attend une réponse.` },
      en: { title: 'New message', body: `${formatFullName(person)} is waiting for a reply.` },
    },
  };
}
