import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card, Column, Row, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useStaffLayout } from '../../navigation/staff/use-staff-layout';

interface ImportShare {
  count: number;
  label: string;
  color: 'success' | 'warning' | 'danger' | 'neutral';
}

interface ImportTotalsCardProps {
  shares: ImportShare[];
  getUnitLabel: (totalCount: number) => string;
  action?: ReactNode;
}

export function ImportTotalsCard({
  shares,
  getUnitLabel,
  action,
}: ImportTotalsCardProps): ReactElement {
  const { formatNumber } = useFormats();
  const { hasSidebar } = useStaffLayout();
  const { fontScale } = useWindowDimensions();
  const totalCount = shares.reduce((sum, { count }) => sum + count, 0);
  const visibleShares = shares.filter(({ count }) => count > 0);
  return (
    <Card>
      <Row isWrapping style={{ columnGap: 20, rowGap: 12 }}>
        <Column accessible>
          <Text variant="displayLarge">{formatNumber(totalCount)}</Text>
          <Text variant="label" color="textSecondary">
            {getUnitLabel(totalCount)}
          </Text>
        </Column>
        <Column fill="border" style={{ width: 1, alignSelf: 'stretch' }} />
        <Column
          gap={8}
          style={{ flexGrow: 1000, flexShrink: 1, flexBasis: (hasSidebar ? 320 : 120) * fontScale }}
        >
          <Row isWrapping style={{ columnGap: 24 }}>
            {visibleShares.map(({ count, label, color }) => (
              <Text key={color} variant="titleLarge" color={color}>
                {formatNumber(count)}{' '}
                <Text variant="bodyStrong" color={color}>
                  {label}
                </Text>
              </Text>
            ))}
          </Row>
          <Row aria-hidden gap={4}>
            {visibleShares.map(({ count, color }) => (
              <Column
                key={color}
                fill={color}
                radius="full"
                style={{ flexGrow: count, minWidth: 10, height: 10 }}
              />
            ))}
          </Row>
        </Column>
        {action && <Column style={{ flexGrow: 1, flexShrink: 1 }}>{action}</Column>}
      </Row>
    </Card>
  );
}
