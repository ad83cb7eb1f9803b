import { formatFullName } from '@relais/contracts';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Avatar,
  Badge,
  Column,
  Divider,
  Icon,
  Logo,
  MIN_TARGET_SIZE,
  Row,
  Text,
  Touchable,
  useBadgeLabel,
} from '../../design-system';
import { useCurrentUser } from '../../runtime/use-services';
import { openStaffSection, useStaffSections, type StaffSection } from './staff-sections';

const SIDEBAR_WIDTH = 224;

function SidebarItem({ name, path, icon, badgeCount }: StaffSection): ReactElement {
  const { t } = useTranslation('navigation');
  const label = t(`staffSections.${name}`);
  const isSelected = usePathname().split('/')[2] === path.split('/')[2];
  const color = isSelected ? 'onAccent' : 'onBrandSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={useBadgeLabel(label, badgeCount)}
      aria-selected={isSelected}
      onPress={() => openStaffSection(path)}
    >
      <Row fill={isSelected ? 'accent' : 'brand'} radius="input" style={styles.item}>
        <Icon icon={icon} color={color} size={20} />
        <Text
          variant={isSelected ? 'bodyStrong' : 'input'}
          color={color}
          isFlexible
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </Text>
        <Badge count={badgeCount} variant="brand" style={styles.badge} />
      </Row>
    </Touchable>
  );
}

export function StaffSidebar(): ReactElement {
  const { t } = useTranslation('navigation');
  const user = useCurrentUser();
  const insets = useSafeAreaInsets();
  const sections = useStaffSections();
  const renderGroup = (group: StaffSection['group']): ReactElement[] =>
    sections
      .filter((section) => section.group === group)
      .map((section) => <SidebarItem key={section.name} {...section} />);

  return (
    <Column
      fill="brand"
      style={{
        width: SIDEBAR_WIDTH + insets.left,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <Column style={styles.logo}>
        <Logo />
      </Column>
      <ScrollView>
        <Column role="tablist" style={styles.items}>
          {renderGroup('queues')}
          <Column padding={6}>
            <Divider color="brandElevated" />
          </Column>
          {renderGroup('records')}
        </Column>
      </ScrollView>
      <Touchable aria-label={t('settings')} onPress={() => router.push('/settings')}>
        <Row gap={12} padding={16}>
          <Avatar person={user} size={40} />
          <Column isFlexible>
            <Text variant="labelStrong" color="onBrand" numberOfLines={1}>
              {formatFullName(user)}
            </Text>
            <Text variant="caption" color="onBrandSecondary" numberOfLines={1}>
              {user.branchName}
            </Text>
          </Column>
        </Row>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  logo: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 12 },
  items: { paddingHorizontal: 12 },
  item: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 12 },
  label: { marginLeft: 12 },
  badge: { minWidth: 26, minHeight: 24 },
});
