import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column } from '../primitives/box';
import { Text } from '../primitives/text';

const MAX_SHOWN_COUNT = 99;
const VARIANTS = {
  danger: { fill: 'danger', foreground: 'onDanger' },
  accent: { fill: 'accent', foreground: 'onAccent' },
  brand: { fill: 'brandElevated', foreground: 'onBrand' },
} as const;

interface BadgeProps {
  count: number;
  variant?: keyof typeof VARIANTS;
  style?: StyleProp<ViewStyle>;
}

/** Hidden at 0. Its control reads the count through useBadgeLabel. */
export function Badge({ count, variant = 'danger', style }: BadgeProps): ReactElement | null {
  if (count === 0) return null;
  const { fill, foreground } = VARIANTS[variant];
  return (
    <Column
      aria-hidden
      fill={fill}
      radius="full"
      align="center"
      justify="center"
      style={[{ minWidth: 20, minHeight: 20, paddingHorizontal: 5 }, style]}
    >
      <Text variant="captionSmallStrong" color={foreground} maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </Column>
  );
}

export function useBadgeLabel(label: string, badgeCount: number): string {
  const { t } = useTranslation();
  return badgeCount > 0 ? t('labelWithBadge', { label, badgeCount }) : label;
}
