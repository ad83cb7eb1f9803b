import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

const LARGE_FONT_SIZE = 22;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isFlexible,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const typography = TEXT_VARIANTS[variant];
  return (
    <NativeText
      // Like the platforms' own styles, large text scales less than body text.
      maxFontSizeMultiplier={typography.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[
        typography,
        { color: colors[color], textAlign: align, flexShrink: 1 },
        isFlexible && { flex: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
