import type { TimeEntryStatus } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../design-system';

const STATUS_STYLES = {
  submitted: { tone: 'info', icon: Clock },
  approved: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
} as const;

export function TimeEntryStatusChip({ status }: { status: TimeEntryStatus }): ReactElement {
  const { t } = useTranslation('timeEntries');
  return <StatusChip {...STATUS_STYLES[status]} label={t(`statuses.${status}`)} />;
}
