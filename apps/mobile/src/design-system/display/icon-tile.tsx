import type { ReactElement } from 'react';

import { Column } from '../primitives/box';
import { Icon, type IconComponent } from '../primitives/icon';
import { getToneColors, type Tone } from '../theme/colors';

const SIZES = {
  small: { side: 40, iconSize: 20, radius: 'iconTileSmall' },
  medium: { side: 48, iconSize: 24, radius: 'input' },
  large: { side: 72, iconSize: 36, radius: 'card' },
} as const;

export interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'brand', size = 'medium' }: IconTileProps): ReactElement {
  const { side, iconSize, radius } = SIZES[size];
  const { foreground, fill } = getToneColors(tone);
  return (
    <Column
      fill={fill}
      radius={radius}
      align="center"
      justify="center"
      style={{ width: side, height: side }}
    >
      <Icon icon={icon} color={foreground} size={iconSize} />
    </Column>
  );
}
