import type { Advance } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardSegment, ListRow } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { AdvanceStatusChip } from './advance-status-chip';

interface AdvanceHistoryRowProps {
  advance: Advance;
  isFirst: boolean;
  isLast: boolean;
}

export function AdvanceHistoryRow({
  advance,
  isFirst,
  isLast,
}: AdvanceHistoryRowProps): ReactElement {
  const { formatDate, formatWholeEuros } = useFormats();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={formatWholeEuros(advance.amountCents)}
        subtitle={[formatDate(advance.createdAt, 'date'), advance.refuseReason]
          .filter(Boolean)
          .join(' · ')}
        trailing={<AdvanceStatusChip status={advance.status} />}
        onPress={() => router.push(`/advances/${advance.id}`)}
      />
    </CardSegment>
  );
}
