import type { NotificationCategory, Role } from '@relais/contracts';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../api';
import {
  Banner,
  Button,
  ErrorBanner,
  IconText,
  ListCard,
  ListSkeleton,
  Section,
  SwitchRow,
  useToasts,
} from '../../design-system';
import { useIsOnline } from '../../offline/use-is-online';
import { useCurrentUser, useServices } from '../../runtime/use-services';
import { CATEGORY_ICONS } from '../notifications/category-icons';
import { usePushPermission } from './use-push-permission';

const CATEGORIES_BY_ROLE: Record<Role, NotificationCategory[]> = {
  candidate: ['applications', 'offers', 'documents', 'messages'],
  temp: ['applications', 'offers', 'documents', 'assignments', 'pay', 'messages'],
  staff: ['applications', 'assignments', 'pay', 'messages', 'account'],
};

function CategorySwitch({
  category,
  isMuted,
}: {
  category: NotificationCategory;
  isMuted: boolean;
}): ReactElement {
  const { t } = useTranslation('push');
  const { showError } = useToasts();
  const updatePushSetting = useApiMutation('updatePushSetting');
  const [isOn, setIsOn] = useState(!isMuted);

  function updateSetting(shouldBeOn: boolean): void {
    setIsOn(shouldBeOn);
    updatePushSetting
      .mutateAsync({ body: { category, isMuted: !shouldBeOn } })
      .catch((error: unknown) => {
        setIsOn(!shouldBeOn);
        showError(error);
      });
  }

  return (
    <SwitchRow
      icon={CATEGORY_ICONS[category]}
      title={t(`categories.${category}`)}
      isOn={isOn}
      onChange={updateSetting}
    />
  );
}

function CategorySwitches(): ReactElement {
  const { t } = useTranslation(['push', 'common']);
  const {
    data: settings,
    error,
    refetch,
  } = useApiQuery('getPushSettings', undefined, {
    isTransient: true,
  });
  const categories = CATEGORIES_BY_ROLE[useCurrentUser().role];
  const isOnline = useIsOnline();

  if (!settings && !isOnline) return <IconText text={t('offline')} />;
  if (!settings && !error) return <ListSkeleton rowCount={3} />;
  if (!settings) {
    return (
      <>
        <ErrorBanner error={error} />
        <Button
          variant="tonal"
          isCompact
          label={t('common:retry')}
          onPress={() => void refetch()}
        />
      </>
    );
  }
  return (
    <ListCard>
      {categories.map((category) => (
        <CategorySwitch
          key={category}
          category={category}
          isMuted={settings.mutedCategories.includes(category)}
        />
      ))}
    </ListCard>
  );
}

export function PushSettingsSection(): ReactElement {
  const { t } = useTranslation('push');
  const { links } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const bannerProps = { tone: 'info', icon: BellOff, title: t('disabledTitle') } as const;
  return (
    <Section isCompact title={t('title')}>
      {permission === 'undetermined' && (
        <Banner {...bannerProps} message={t('enableMessage')} onPress={requestPermission} />
      )}
      {permission === 'denied' && (
        <Banner
          {...bannerProps}
          message={t('settingsMessage')}
          onPress={() => void links.openSystemSettings()}
        />
      )}
      <CategorySwitches />
    </Section>
  );
}
