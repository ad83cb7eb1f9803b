import type { AssignmentStatus } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../design-system';

const STATUS_STYLES = {
  planned: { tone: 'info', icon: Clock },
  active: { tone: 'success', icon: Play },
  ended: { tone: 'neutral', icon: Check },
  cancelled: { tone: 'danger', icon: X },
} as const;

export function AssignmentStatusChip({ status }: { status: AssignmentStatus }): ReactElement {
  const { t } = useTranslation('assignments');
  return <StatusChip {...STATUS_STYLES[status]} label={t(`statuses.${status}`)} />;
}
