import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../primitives/box';
import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';
import { useTheme } from '../theme/theme';

interface CheckboxProps {
  /** Read by screen readers; the caller shows the visible text. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isInvalid?: boolean;
}

export function Checkbox({ label, isChecked, onChange, isInvalid }: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const uncheckedBorder = {
    borderWidth: 2,
    borderColor: isInvalid ? colors.danger : colors.borderStrong,
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      hasSelectionHaptic
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <Column
        fill={isChecked ? 'primary' : 'surface'}
        radius="statusChip"
        align="center"
        justify="center"
        style={[styles.box, !isChecked && uncheckedBorder]}
      >
        {isChecked && <Icon icon={Check} color="onPrimary" size={20} />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 10, margin: -10 },
  box: { width: 28, height: 28 },
});
