import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Row } from '../primitives/box';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { Option } from './segmented-control';

interface CategoryTabsProps<Value> {
  options: (Option<Value> & { icon: IconComponent })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined icon tabs, which scroll when they do not fit. */
export function CategoryTabs<Value extends string>({
  options,
  value,
  onChange,
}: CategoryTabsProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Row
        role="tablist"
        align="stretch"
        style={[styles.content, { borderBottomWidth: 1, borderColor: colors.border }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              hasSelectionHaptic
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <Icon icon={option.icon} color={color} />
              <Text variant={isSelected ? 'captionStrong' : 'caption'} color={color}>
                {option.label}
              </Text>
              {isSelected && <Column fill="primary" radius="full" style={styles.underline} />}
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
  },
  underline: { position: 'absolute', right: 0, bottom: -1, left: 0, height: 3 },
});
