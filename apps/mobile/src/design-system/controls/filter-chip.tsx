import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `checkbox` and `radio` report `isSelected` to screen readers. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  accessibilityLabel?: string;
  isFlexible?: boolean;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  accessibilityLabel,
  isFlexible,
}: FilterChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'brandText' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel}
      hasSelectionHaptic
      onPress={onPress}
      style={[
        styles.chip,
        isFlexible && { flexGrow: 1 },
        {
          backgroundColor: isSelected ? colors.brandSubtle : colors.surface,
          borderColor: isSelected ? colors.brandText : colors.border,
        },
      ]}
    >
      {icon && <Icon icon={icon} color={foreground} size={16} />}
      <Text variant="labelStrong" color={foreground}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
});
