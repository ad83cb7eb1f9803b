import { brand } from '@relais/contracts';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Column, Row } from '../primitives/box';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';

function LogoMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={brand.logo.viewBox}>
      <Path d={brand.logo.mainPath} fill={colors.onBrand} />
      <Path d={brand.logo.accentPath} fill={colors.accent} />
    </Svg>
  );
}

/** The mark and the name, for a brand background. */
export function Logo(): ReactElement {
  return (
    <Row gap={6}>
      <LogoMark size={34} />
      <Text variant="titleMedium" color="onBrand">
        {brand.name}
      </Text>
    </Row>
  );
}

export function LogoTile({ size, isRound }: { size: number; isRound?: boolean }): ReactElement {
  return (
    <Column
      aria-hidden
      fill="brand"
      radius={isRound ? 'full' : 'input'}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <LogoMark size={size * (isRound ? 0.6 : 0.75)} />
    </Column>
  );
}
