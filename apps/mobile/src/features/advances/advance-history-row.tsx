import type { Advance } from '@relais/contracts';
import type { ReactElement } from 'react';

import { ListRow } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { AdvanceStatusChip } from './advance-status-chip';

export function AdvanceHistoryRow({
  advance,
  onPress,
}: {
  advance: Advance;
  onPress: () => void;
}): ReactElement {
  const { formatDate, formatWholeEuros } = useFormats();
  return (
    <ListRow
      title={formatWholeEuros(advance.amountCents)}
      subtitle={[formatDate(advance.createdAt, 'date'), advance.refuseReason]
        .filter(Boolean)
        .join(' · ')}
      trailing={<AdvanceStatusChip status={advance.status} />}
      onPress={onPress}
    />
  );
}
