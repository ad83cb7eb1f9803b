import { capitalizeText } from '@relais/contracts';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Avatar, Column, HeaderBar, IconButton, Row, Text, Touchable } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useCurrentUser } from '../../runtime/use-services';

const MAX_LARGE_NAME_LENGTH = 7;

interface GreetingHeaderProps {
  unreadNotificationCount?: number;
  /** Follows the date. */
  summary?: string;
  /** Replaces the avatar. */
  actions?: ReactNode;
}

export function GreetingHeader({
  unreadNotificationCount,
  summary,
  actions,
}: GreetingHeaderProps): ReactElement {
  const { t } = useTranslation(['home', 'notifications', 'settings']);
  const { today, formatDate } = useFormats();
  const { width } = useWindowDimensions();
  const user = useCurrentUser();
  const isTitleLarge = width >= 375 && user.firstName.length <= MAX_LARGE_NAME_LENGTH;

  return (
    <HeaderBar>
      <Column isFlexible>
        <Text variant="label" color="textSecondary">
          {[capitalizeText(formatDate(today, 'weekdayDateLong')), summary]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Text
          role="heading"
          variant={isTitleLarge ? 'titleLarge' : 'titleMedium'}
          numberOfLines={2}
        >
          {t('greeting', { firstName: user.firstName })}
        </Text>
      </Column>
      <Row gap={8}>
        <IconButton
          icon={Bell}
          label={t('notifications:title')}
          badgeCount={unreadNotificationCount}
          onPress={() => router.push('/notifications')}
        />
        {actions || (
          <Touchable aria-label={t('settings:title')} onPress={() => router.push('/settings')}>
            <Avatar person={user} variant="brand" />
          </Touchable>
        )}
      </Row>
    </HeaderBar>
  );
}
