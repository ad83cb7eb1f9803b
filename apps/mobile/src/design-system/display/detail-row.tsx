import type { ReactElement } from 'react';

import { Row } from '../primitives/box';
import { Text } from '../primitives/text';

/** A label at the start of a line and its value at the end. */
export function DetailRow({
  label,
  value,
  isOnBrand,
}: {
  label: string;
  value: string;
  isOnBrand?: boolean;
}): ReactElement {
  return (
    <Row accessible justify="space-between" align="baseline" isWrapping style={{ columnGap: 12 }}>
      <Text color={isOnBrand ? 'onBrandSecondary' : 'textSecondary'}>{label}</Text>
      <Text variant="bodyStrong" color={isOnBrand ? 'onBrand' : 'text'}>
        {value}
      </Text>
    </Row>
  );
}
