import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import type { ColorName } from '../theme/colors';
import { MIN_TARGET_SIZE } from '../theme/metrics';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  color?: ColorName;
  accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  icon,
  color = 'brandText',
  accessibilityLabel,
}: TextLinkProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="labelStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a 48 pt target in the space of one line of text.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    marginVertical: -12,
  },
});
