import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Badge, useBadgeLabel } from '../display/badge';
import { Icon, type IconComponent } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';
import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { BUTTON_VARIANTS, type ButtonProps } from './button';

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'isDisabled' | 'isLoading'
> {
  icon: IconComponent;
  isFilled?: boolean;
  size?: number;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = MIN_TARGET_SIZE,
  badgeCount = 0,
  isFilled,
  isDisabled,
  isLoading,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, foreground, border } = BUTTON_VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={useBadgeLabel(label, badgeCount)}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon icon={icon} color={foreground} isFilled={isFilled} />
      )}
      <Badge
        count={badgeCount}
        variant={variant === 'primary' ? 'accent' : 'danger'}
        style={styles.badge}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  badge: { position: 'absolute', top: -4, right: -4 },
});
