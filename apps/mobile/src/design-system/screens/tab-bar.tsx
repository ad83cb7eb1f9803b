import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, useBadgeLabel } from '../display/badge';
import { Column, Row } from '../primitives/box';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';

const MIN_REGULAR_LABEL_WINDOW_WIDTH = 360;

interface TabItem {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  badgeCount?: number;
  onPress: () => void;
}

function TabButton({ label, icon, isSelected, badgeCount = 0, onPress }: TabItem): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_LABEL_WINDOW_WIDTH;
  return (
    <Touchable
      role="tab"
      aria-label={useBadgeLabel(label, badgeCount)}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Column
        fill={isSelected ? 'accent' : 'surface'}
        radius="full"
        align="center"
        justify="center"
        style={{ width: isNarrow ? MIN_TARGET_SIZE : 56, height: 32 }}
      >
        <Icon icon={icon} color={isSelected ? 'onAccent' : 'textSecondary'} />
        <Badge count={badgeCount} style={styles.badge} />
      </Column>
      {/* Five labels fill the bar, so they keep their size, as in the platforms' tab bars. */}
      <Text
        variant={isSelected ? 'captionSmallStrong' : 'captionSmall'}
        color={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
        allowFontScaling={false}
        style={isNarrow && styles.narrowLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ items }: { items: TabItem[] }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Row
      role="tablist"
      fill="surface"
      justify="center"
      style={[styles.bar, { borderColor: colors.border, paddingBottom: insets.bottom }]}
    >
      {items.map((item) => (
        <TabButton key={item.label} {...item} />
      ))}
    </Row>
  );
}

/** Tells the screens inside that a neighbour, such as a tab bar, already covers these edges. */
export function CoveredEdges({
  isBottomCovered,
  isLeftCovered,
  children,
}: {
  isBottomCovered: boolean;
  isLeftCovered?: boolean;
  children: ReactNode;
}): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = {
    top,
    right,
    bottom: isBottomCovered ? 0 : bottom,
    left: isLeftCovered ? 0 : left,
  };
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: 2 },
  tab: {
    flexGrow: 1,
    maxWidth: 144,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 4,
  },
  narrowLabel: { fontSize: 10 },
  badge: { position: 'absolute', top: -4, right: 2 },
});
