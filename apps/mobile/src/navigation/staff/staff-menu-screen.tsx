import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenScrollView,
  StatusChip,
} from '../../design-system';
import { AccountCard } from '../../features/settings/account-card';
import { useStaffSections } from './staff-sections';

export function StaffMenuScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  const sections = useStaffSections().filter(({ isTab }) => !isTab);
  return (
    <Screen headerVariant="root" title={t('menu')}>
      <ScreenScrollView>
        <AccountCard accessibilityLabel={t('settings')} onPress={() => router.push('/settings')} />
        <ListCard>
          {sections.map(({ name, path, icon, badgeCount }) => (
            <ListRow
              key={name}
              title={t(`staffSections.${name}`)}
              leading={<IconTile icon={icon} size="small" />}
              trailing={badgeCount > 0 && <StatusChip tone="accent" label={String(badgeCount)} />}
              onPress={() => router.push(path)}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
