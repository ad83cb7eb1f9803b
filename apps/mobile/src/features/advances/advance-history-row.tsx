import type { Advance } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Divider, ListRow, RADII, useTheme } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { AdvanceStatusChip } from './advance-status-chip';

interface AdvanceHistoryRowProps {
  advance: Advance;
  isFirst: boolean;
  isLast: boolean;
}

/** Each row draws its own part of one card, since a virtualized list has no wrapper for them all. */
export function AdvanceHistoryRow({
  advance,
  isFirst,
  isLast,
}: AdvanceHistoryRowProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate, formatWholeEuros } = useFormats();
  return (
    <Column
      fill="surface"
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { borderColor: colors.border },
      ]}
    >
      <ListRow
        title={formatWholeEuros(advance.amountCents)}
        subtitle={[formatDate(advance.createdAt, 'date'), advance.refuseReason]
          .filter(Boolean)
          .join(' · ')}
        trailing={<AdvanceStatusChip status={advance.status} />}
        onPress={() => router.push(`/advances/${advance.id}`)}
      />
      {!isLast && <Divider />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
