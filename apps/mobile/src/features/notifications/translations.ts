import { defineTranslations } from '../../i18n/define-translations';

export const notificationsTranslations = defineTranslations({
  fr: {
    title: 'Notifications',
    unread: 'Nouveau',
    markAllRead: 'Tout marquer comme lu',
    emptyTitle: 'Rien de nouveau',
    emptyMessage: 'Les réponses et les rappels qui vous concernent s’afficheront ici.',
  },
  en: {
    title: 'Notifications',
    unread: 'New',
    markAllRead: 'Mark all as read',
    emptyTitle: 'Nothing new',
    emptyMessage: 'Answers and reminders for you will appear here.',
  },
});
