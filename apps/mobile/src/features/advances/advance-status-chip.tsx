import type { AdvanceStatus } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../design-system';

const STATUS_STYLES = {
  requested: { tone: 'info', icon: Clock },
  approved: { tone: 'success', icon: Check },
  paid: { tone: 'success', icon: CheckCheck },
  refused: { tone: 'danger', icon: X },
  cancelled: { tone: 'neutral', icon: Undo2 },
} as const;

export function AdvanceStatusChip({ status }: { status: AdvanceStatus }): ReactElement {
  const { t } = useTranslation('advances');
  return <StatusChip {...STATUS_STYLES[status]} label={t(`statuses.${status}`)} />;
}
