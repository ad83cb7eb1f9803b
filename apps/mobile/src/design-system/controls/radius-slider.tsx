import { MAX_RADIUS_KM, MIN_RADIUS_KM, RADIUS_STEPS_KM } from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useServices } from '../../runtime/use-services';
import { Column, Row } from '../primitives/box';
import { Text } from '../primitives/text';
import { DURATIONS_MS, MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { createTransition } from '../theme/motion';
import { useTheme } from '../theme/theme';

const THUMB_SIZE = 36;
const LAST_STEP_INDEX = RADIUS_STEPS_KM.length - 1;

interface RadiusSliderProps {
  label: string;
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function RadiusSlider({ label, radiusKm, onChange }: RadiusSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isMotionReduced } = useTheme();
  const { playHaptic } = useServices();
  const [travelWidth, setTravelWidth] = useState(0);
  const stepIndex = RADIUS_STEPS_KM.findIndex((stepKm) => stepKm >= radiusKm);
  const thumbOffset = (stepIndex / LAST_STEP_INDEX) * travelWidth;
  const transition = createTransition(
    ['width', 'left'],
    isMotionReduced ? 0 : DURATIONS_MS.selection,
  );

  function selectStep(index: number): void {
    const stepKm = RADIUS_STEPS_KM[Math.min(Math.max(index, 0), LAST_STEP_INDEX)];
    if (stepKm === undefined || stepKm === radiusKm) return;
    playHaptic('selection');
    onChange(stepKm);
  }

  const selectPosition = ({ x }: { x: number }): void =>
    selectStep(Math.round(((x - THUMB_SIZE / 2) / travelWidth) * LAST_STEP_INDEX));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).onEnd(selectPosition),
  );

  return (
    <Column>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={MIN_RADIUS_KM}
          aria-valuemax={MAX_RADIUS_KM}
          aria-valuenow={radiusKm}
          aria-valuetext={t('kilometers', { distance: radiusKm })}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectStep(stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setTravelWidth(nativeEvent.layout.width - THUMB_SIZE)}
          style={styles.target}
        >
          <Column fill="border" radius="full">
            <Animated.View
              style={[
                styles.fill,
                { width: thumbOffset + THUMB_SIZE / 2, backgroundColor: colors.primary },
                transition,
              ]}
            />
          </Column>
          <Animated.View
            style={[
              styles.thumb,
              { left: thumbOffset, backgroundColor: colors.accent, borderColor: colors.brand },
              transition,
            ]}
          />
        </View>
      </GestureDetector>
      <Row justify="space-between" aria-hidden>
        {[MIN_RADIUS_KM, MAX_RADIUS_KM].map((distance) => (
          <Text key={distance} variant="caption" color="textSecondary">
            {t('kilometers', { distance })}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  fill: { height: 8, borderRadius: RADII.full },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: RADII.full,
  },
});
