import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { Column, Row } from '../primitives/box';
import { Text } from '../primitives/text';
import { DURATIONS_MS } from '../theme/metrics';
import { createAnimation } from '../theme/motion';
import { useTheme } from '../theme/theme';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;
const BAR_SHAPE = { width: 35, borderRadius: 3, borderTopLeftRadius: 10, borderTopRightRadius: 10 };

interface Bar {
  label: string;
  value: number;
  accessibilityLabel: string;
}

/** Bars with their values printed above; the last one is highlighted. */
export function BarChart({ bars }: { bars: Bar[] }): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Row align="flex-end" justify="space-between">
      {bars.map(({ label, value, accessibilityLabel }, index) => {
        const isLast = index === bars.length - 1;
        const textProps = {
          variant: isLast ? 'captionStrong' : 'caption',
          color: isLast ? 'text' : 'textSecondary',
          maxFontSizeMultiplier: 1.3,
        } as const;
        return (
          <Column
            key={label}
            accessible
            role="img"
            aria-label={accessibilityLabel}
            gap={6}
            align="center"
          >
            <Text {...textProps}>{value}</Text>
            <Animated.View
              style={[
                BAR_SHAPE,
                {
                  height: Math.max((value / maxValue) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
                  backgroundColor: isLast ? colors.primary : colors.chartBar,
                },
                !isMotionReduced && {
                  transformOrigin: 'bottom',
                  ...createAnimation({ from: { transform: [{ scaleY: 0 }] } }, DURATIONS_MS.fill),
                },
              ]}
            />
            <Text {...textProps}>{label}</Text>
          </Column>
        );
      })}
    </Row>
  );
}
