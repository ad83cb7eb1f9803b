import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useServices } from '../../runtime/use-services';
import { DURATIONS_MS } from '../theme/metrics';
import { createTransition } from '../theme/motion';
import { useTheme } from '../theme/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION = createTransition(['opacity', 'transform'], DURATIONS_MS.press);
const SELECTION_TRANSITION = createTransition(
  ['opacity', 'transform', 'backgroundColor'],
  [DURATIONS_MS.press, DURATIONS_MS.press, DURATIONS_MS.selection],
);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** Plays the selection haptic: for chips, switches, stars and steps. */
  hasSelectionHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role and the press feedback. */
export function Touchable({
  onPress,
  hasSelectionHaptic,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { playHaptic } = useServices();
  const { isMotionReduced } = useTheme();
  const [isPressed, setIsPressed] = useState(false);

  function handlePress(): void {
    if (hasSelectionHaptic) playHaptic('selection');
    onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? 0.8 : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.98 : 1 }],
        },
        hasSelectionHaptic ? SELECTION_TRANSITION : PRESS_TRANSITION,
      ]}
      {...props}
    />
  );
}
