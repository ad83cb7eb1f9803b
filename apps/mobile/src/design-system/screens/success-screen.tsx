import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '../../runtime/use-services';
import { Card } from '../display/card';
import { Illustration } from '../illustrations/illustration';
import { Column } from '../primitives/box';
import { Text } from '../primitives/text';
import { useAnnouncement } from '../primitives/use-announcement';
import { BrandScreen } from './brand-screen';

interface SuccessScreenProps {
  title: string;
  message: string;
  /** An `accent` button, then an `onBrand` one. */
  actions: ReactNode;
  /** The summary, in `onBrand` colours. */
  children?: ReactNode;
}

export function SuccessScreen({
  title,
  message,
  actions,
  children,
}: SuccessScreenProps): ReactElement {
  const { playHaptic } = useServices();
  const scale = useSharedValue(0.8);
  const illustrationStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(title);
  useEffect(() => playHaptic('success'), [playHaptic]);
  // withSpring jumps to its end value when the system reduces motion.
  useEffect(() => scale.set(withSpring(1, { damping: 14, stiffness: 180, mass: 1 })), [scale]);

  return (
    <BrandScreen>
      <Column gap={16} justify="center" style={{ flexGrow: 1 }}>
        <Animated.View style={illustrationStyle}>
          <Illustration name="success" />
        </Animated.View>
        <Column gap={8}>
          <Text role="heading" variant="titleLarge" color="onBrand" align="center">
            {title}
          </Text>
          <Text color="onBrandSecondary" align="center">
            {message}
          </Text>
        </Column>
        {children && (
          <Card fill="brandElevated" padding={20}>
            {children}
          </Card>
        )}
      </Column>
      <Column gap={8}>{actions}</Column>
    </BrandScreen>
  );
}
