import { capitalizeText, type UserNotification } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import { Card, Column, IconTile, Row, StatusChip, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { openPath } from '../../navigation/worker-tabs';
import { CATEGORY_ICONS } from './category-icons';

export function NotificationCard({
  notification,
}: {
  notification: UserNotification;
}): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatDayAndTime } = useFormats();
  const markRead = useApiMutation('markNotificationRead');
  const { id, category, title, body, path, isRead, createdAt } = notification;

  function openNotification(): void {
    if (!isRead) markRead.mutate({ params: { id } });
    openPath(path);
  }

  return (
    <Card onPress={openNotification}>
      <Row gap={12} align="flex-start">
        <IconTile icon={CATEGORY_ICONS[category]} tone={isRead ? 'neutral' : 'brand'} />
        <Column gap={2} isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="label" color="textSecondary">
            {body}
          </Text>
          <Row gap={8} justify="space-between" isWrapping style={{ minHeight: 26 }}>
            <Text variant="captionSmall" color="textSecondary">
              {capitalizeText(formatDayAndTime(createdAt))}
            </Text>
            {!isRead && <StatusChip tone="accent" label={t('unread')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
