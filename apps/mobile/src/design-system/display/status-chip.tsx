import type { ReactElement } from 'react';

import { Row } from '../primitives/box';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { getToneColors, type Tone } from '../theme/colors';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps): ReactElement {
  const { foreground, fill } = getToneColors(tone);
  // The outer row keeps the chip at its own width inside a column.
  return (
    <Row style={{ maxWidth: '100%' }}>
      <Row
        gap={4}
        fill={fill}
        radius="statusChip"
        style={{ minHeight: 26, paddingHorizontal: 8, flexShrink: 1 }}
      >
        {icon && <Icon icon={icon} color={foreground} size={14} />}
        <Text variant="captionStrong" color={foreground}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
