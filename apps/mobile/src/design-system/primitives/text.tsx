import { createContext, use, type ReactElement, type ReactNode } from 'react';
import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

const MAX_SCALED_FONT_SIZE = 38;
/** The font scale that every text can reach, whatever its size and position. */
const MIN_FONT_SCALE_LIMIT = 1.4;

const FontScaleLimitContext = createContext(2);

/** For a bar that does not scroll: at full scale it would leave no room for the content. */
export function LimitedFontScale({ children }: { children: ReactNode }): ReactElement {
  return <FontScaleLimitContext value={MIN_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>;
}

interface TextProps extends NativeTextProps {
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
  numberOfLines,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const typography = TEXT_VARIANTS[variant];
  // Like the platforms' own styles, large text scales less than body text.
  const variantScaleLimit = Math.max(
    MAX_SCALED_FONT_SIZE / typography.fontSize,
    MIN_FONT_SCALE_LIMIT,
  );
  const scaleLimit = Math.min(variantScaleLimit, use(FontScaleLimitContext));
  // A limit of several lines grows with the text, so that the same words stay visible.
  const lineCount =
    numberOfLines && numberOfLines > 1
      ? Math.round(numberOfLines * Math.min(Math.max(fontScale, 1), scaleLimit))
      : numberOfLines;
  return (
    <NativeText
      numberOfLines={lineCount}
      maxFontSizeMultiplier={scaleLimit}
      style={[
        typography,
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
