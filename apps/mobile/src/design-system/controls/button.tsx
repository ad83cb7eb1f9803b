import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Row } from '../primitives/box';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import type { ColorName } from '../theme/colors';
import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export const BUTTON_VARIANTS = {
  primary: { fill: 'primary', foreground: 'onPrimary', border: 'transparent' },
  /** `accent` and `onBrand` go on a brand background. */
  accent: { fill: 'accent', foreground: 'onAccent', border: 'transparent' },
  onBrand: { fill: 'brandElevated', foreground: 'onBrand', border: 'transparent' },
  tonal: { fill: 'brandSubtle', foreground: 'brandText', border: 'transparent' },
  outline: { fill: 'transparent', foreground: 'text', border: 'borderStrong' },
  surface: { fill: 'surface', foreground: 'text', border: 'border' },
  text: { fill: 'transparent', foreground: 'brandText', border: 'transparent' },
  plain: { fill: 'transparent', foreground: 'textSecondary', border: 'transparent' },
  danger: { fill: 'danger', foreground: 'onDanger', border: 'transparent' },
  dangerText: { fill: 'transparent', foreground: 'danger', border: 'transparent' },
  disabled: { fill: 'surfaceMuted', foreground: 'textSecondary', border: 'transparent' },
} satisfies Record<string, Record<'fill' | 'foreground' | 'border', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof BUTTON_VARIANTS, 'disabled'>;
  icon?: IconComponent;
  /** For a label that is ambiguous without its row. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  /** Shares the width of a row. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact,
  isFlexible,
  isDisabled,
  isLoading,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, foreground, border } = BUTTON_VARIANTS[isDisabled ? 'disabled' : variant];
  const isTextButton = variant === 'text' || variant === 'dangerText';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        (isCompact || isTextButton) && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      <Row gap={8} justify="center" style={isLoading && styles.hidden}>
        {icon && <Icon icon={icon} color={foreground} size={20} />}
        <Text variant="bodyStrong" color={foreground} align="center">
          {label}
        </Text>
      </Row>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    paddingHorizontal: 20,
    paddingVertical: 6,
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16 },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
  hidden: { opacity: 0 },
});
