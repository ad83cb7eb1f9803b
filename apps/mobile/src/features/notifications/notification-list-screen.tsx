import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery, useApiMutation } from '../../api';
import { Button, EmptyState, IconButton, QueryList, Screen, useToasts } from '../../design-system';
import { navigateHome } from '../../navigation/navigate-back';
import { NotificationCard } from './notification-card';

export function NotificationListScreen(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const { showError } = useToasts();
  const notificationsQuery = useApiListQuery('listNotifications', { query: {} });
  const markAllRead = useApiMutation('markAllNotificationsRead');
  const hasUnread = notificationsQuery.data?.items.some(({ isRead }) => !isRead);

  return (
    <Screen
      title={t('title')}
      actions={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            onPress={() => markAllRead.mutate(undefined, { onError: showError })}
          />
        )
      }
    >
      <QueryList
        query={notificationsQuery}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        emptyState={
          <EmptyState
            illustration="emptyMessages"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          >
            <Button label={t('common:backToHome')} onPress={navigateHome} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
