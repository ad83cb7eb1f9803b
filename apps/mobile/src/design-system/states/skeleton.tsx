import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { ListCard } from '../display/card';
import { Column, Row, type BoxProps } from '../primitives/box';
import { useTheme } from '../theme/theme';

const PULSE = {
  animationName: { '50%': { opacity: 0.5 } },
  animationDelay: 200,
  animationDuration: 1200,
  animationIterationCount: 'infinite',
} as const;

/** Wraps the blocks that stand for a loading layout. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('loading')}
      style={[{ gap: 12 }, !isMotionReduced && PULSE]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = 'statusChip',
}: {
  width?: DimensionValue;
  height?: number;
  radius?: BoxProps['radius'];
}): ReactElement {
  return <Column fill="surfaceMuted" radius={radius} style={{ width, height }} />;
}

/** A tile and two lines, like a ListRow. */
export function SkeletonRow(): ReactElement {
  return (
    <Row gap={12}>
      <SkeletonBlock width={48} height={48} radius="input" />
      <Column gap={8} isFlexible>
        <SkeletonBlock width="75%" height={16} />
        <SkeletonBlock width="45%" height={12} />
      </Column>
    </Row>
  );
}

/** A card of rows, under a hero card of `heroHeight` if given. */
export function ListSkeleton({
  rowCount = 4,
  heroHeight,
}: {
  rowCount?: number;
  heroHeight?: number;
}): ReactElement {
  return (
    <Skeleton>
      {heroHeight !== undefined && <SkeletonBlock height={heroHeight} radius="heroCard" />}
      <ListCard>
        {Array.from({ length: rowCount }, (_value, index) => (
          <Column key={index} style={{ paddingVertical: 14 }}>
            <SkeletonRow />
          </Column>
        ))}
      </ListCard>
    </Skeleton>
  );
}
