import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column, Divider } from '../primitives/box';
import { Touchable } from '../primitives/touchable';
import type { ColorName } from '../theme/colors';
import { RADII, type Spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  gap?: Spacing;
  padding?: Spacing;
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  gap = 12,
  padding = 16,
  fill = 'surface',
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const borderStyle = fill === 'surface' && { borderWidth: 1, borderColor: colors.border };
  const cardStyle = [
    { gap, padding, borderRadius: RADII.card, backgroundColor: colors[fill] },
    borderStyle,
    style,
  ];
  if (!onPress) return <Column style={cardStyle}>{children}</Column>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of rows separated by dividers. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card gap={0} style={{ paddingVertical: 0 }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
