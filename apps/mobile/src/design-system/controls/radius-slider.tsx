import { MAX_RADIUS_KM, MIN_RADIUS_KM, RADIUS_STEPS_KM } from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../runtime/use-services';
import { Column, Row } from '../primitives/box';
import { Text } from '../primitives/text';
import { MIN_TARGET_SIZE } from '../theme/metrics';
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
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const [travelWidth, setTravelWidth] = useState(0);
  const stepIndex = RADIUS_STEPS_KM.findIndex((stepKm) => stepKm >= radiusKm);
  const thumbOffset = (stepIndex / LAST_STEP_INDEX) * travelWidth;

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
            <Column
              fill="primary"
              radius="full"
              style={{ height: 8, width: thumbOffset + THUMB_SIZE / 2 }}
            />
          </Column>
          <Column
            fill="accent"
            radius="full"
            style={[styles.thumb, { left: thumbOffset, borderColor: colors.brand }]}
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
  thumb: { position: 'absolute', width: THUMB_SIZE, height: THUMB_SIZE, borderWidth: 3 },
});
