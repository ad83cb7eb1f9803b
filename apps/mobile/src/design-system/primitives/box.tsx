import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII, type Spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export interface BoxProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  fill?: ColorName;
  radius?: keyof typeof RADII;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  padding,
  align,
  justify,
  fill,
  radius,
  isFlexible,
  style,
  ...props
}: BoxProps): ReactElement {
  const { colors } = useTheme();
  const boxStyle = {
    gap,
    padding,
    alignItems: align,
    justifyContent: justify,
    backgroundColor: fill && colors[fill],
    borderRadius: radius && RADII[radius],
  };
  return <View style={[boxStyle, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: BoxProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

export function Divider({ color = 'border' }: { color?: ColorName }): ReactElement {
  return <Column fill={color} style={{ height: 1 }} />;
}
