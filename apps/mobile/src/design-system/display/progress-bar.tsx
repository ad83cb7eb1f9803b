import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { Column, Row } from '../primitives/box';
import type { ColorName } from '../theme/colors';
import { DURATIONS_MS, RADII } from '../theme/metrics';
import { createAnimation } from '../theme/motion';
import { useTheme } from '../theme/theme';

interface ProgressProps {
  /** Read by screen readers; the caller prints the value. */
  label: string;
  isOnBrand?: boolean;
}

function getProgressColors(isOnBrand = false): { track: ColorName; fill: ColorName } {
  return isOnBrand
    ? { track: 'brandElevated', fill: 'accent' }
    : { track: 'border', fill: 'primary' };
}

export function ProgressBar({
  fraction,
  label,
  isOnBrand,
}: ProgressProps & { fraction: number }): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  const { track, fill } = getProgressColors(isOnBrand);
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      fill={track}
      radius="full"
    >
      <Animated.View
        style={[
          {
            height: 8,
            width: `${percent}%`,
            borderRadius: RADII.full,
            backgroundColor: colors[fill],
          },
          !isMotionReduced && createAnimation({ from: { width: '0%' } }, DURATIONS_MS.fill),
        ]}
      />
    </Column>
  );
}

export function StepProgress({
  stepCount,
  completedCount,
  label,
  isOnBrand,
}: ProgressProps & { stepCount: number; completedCount: number }): ReactElement {
  const { track, fill } = getProgressColors(isOnBrand);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
      gap={4}
    >
      {Array.from({ length: stepCount }, (_value, index) => (
        <Column
          key={index}
          isFlexible
          fill={index < completedCount ? fill : track}
          radius="full"
          style={{ height: 7 }}
        />
      ))}
    </Row>
  );
}
