import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Divider } from '../primitives/box';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list, which has no wrapper to draw a ListCard around its rows. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      fill="surface"
      style={[
        styles.segment,
        { borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: 16, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
