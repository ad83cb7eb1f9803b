import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS, FIXED_COLORS, useTheme } from '../../design-system';

// A sheet of paper keeps its light colours in the dark theme.
const [PAPER_COLOR] = FIXED_COLORS.surface;
const [TEXT_LINE_COLOR] = FIXED_COLORS.border;
const [SIDEBAR_COLOR] = BRAND_COLORS.brandSubtle;

/** A drawing of a CV, not a rendering of the user's file. */
export function CvThumbnail({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 1.4} viewBox="0 0 120 168">
        <Rect width={120} height={168} rx={8} fill={PAPER_COLOR} />
        <Path d="M8 0h32v168H8a8 8 0 0 1-8-8V8a8 8 0 0 1 8-8z" fill={SIDEBAR_COLOR} />
        <Circle cx={20} cy={24} r={12} fill={colors.brandElevated} />
        <Circle cx={20} cy={21} r={3.6} fill={PAPER_COLOR} />
        <Path d="M13.5 31a6.5 5 0 0 1 13 0z" fill={PAPER_COLOR} />
        <G strokeLinecap="round" strokeWidth={2.5}>
          <Path
            d="M9 52h21M9 59h15M9 66h19M9 88h20M9 95h13M9 102h18M9 109h15"
            stroke={colors.illustrationLight}
          />
          <Path
            d="M50 61h60M50 68h54M50 75h42M50 101h60M50 108h54M50 115h42M50 141h60M50 148h54M50 155h42"
            stroke={TEXT_LINE_COLOR}
          />
          <Path d="M51 51h26M51 91h26M51 131h26" stroke={colors.brand} strokeWidth={4} />
          <Path d="M52 20h48" stroke={colors.brand} strokeWidth={6} />
          <Path d="M51 31h32" stroke={colors.accent} strokeWidth={4} />
        </G>
      </Svg>
    </View>
  );
}
