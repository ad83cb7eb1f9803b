import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  Icon,
  MIN_TARGET_SIZE,
  RADII,
  Text,
  Touchable,
  useTheme,
  type ButtonProps,
} from '../../../design-system';

/** Stands where a row's recipient is missing, and opens the sheet that chooses it. */
export function AssignField({
  label,
  isLoading,
  onPress,
}: Pick<ButtonProps, 'label' | 'isLoading' | 'onPress'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.field, { borderColor: colors.borderStrong }]}
    >
      <Icon icon={Search} color="textSecondary" size={20} />
      <Text color="textSecondary" isFlexible>
        {label}
      </Text>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      ) : (
        <Icon icon={ChevronDown} color="textSecondary" size={20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
