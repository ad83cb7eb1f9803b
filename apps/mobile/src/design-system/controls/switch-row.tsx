import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { ListRow, type ListRowProps } from '../display/list-row';
import { Column } from '../primitives/box';
import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';
import { DURATIONS_MS, RADII } from '../theme/metrics';
import { createTransition } from '../theme/motion';
import { useTheme } from '../theme/theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row that is one switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  const track = (
    <Column fill={isOn ? 'primary' : 'borderStrong'} radius="full" style={styles.track}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.onBrand,
            transform: [{ translateX: isOn ? 20 : 0 }],
          },
          createTransition('transform', isMotionReduced ? 0 : DURATIONS_MS.selection),
        ]}
      >
        {isOn && <Icon icon={Check} color="primary" size={16} />}
      </Animated.View>
    </Column>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} hasSelectionHaptic onPress={() => onChange(!isOn)}>
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 3 },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
