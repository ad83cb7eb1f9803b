import type { DocumentStatus } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../../design-system';
import { STATE_STYLES } from '../display-state';

const STATUS_STYLES = {
  pending: STATE_STYLES.pending,
  approved: STATE_STYLES.valid,
  rejected: STATE_STYLES.rejected,
  superseded: {},
};

export function ReviewStatusChip({ status }: { status: DocumentStatus }): ReactElement {
  const { t } = useTranslation('documentsStaff');
  return <StatusChip {...STATUS_STYLES[status]} label={t(`statuses.${status}`)} />;
}
