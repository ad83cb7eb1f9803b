import type { StaffMember } from '@relais/contracts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, StatusChip } from '../../../design-system';

const STATUS_TONES = { invited: 'warning', active: 'success', deactivated: 'neutral' } as const;

export function StaffMemberChips({
  staffMember: { status, isAdministrator },
}: {
  staffMember: StaffMember;
}): ReactElement {
  const { t } = useTranslation('administration', { keyPrefix: 'staff' });
  return (
    <Row gap={4} isWrapping>
      <StatusChip tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
      {isAdministrator && <StatusChip tone="info" icon={ShieldCheck} label={t('administrator')} />}
    </Row>
  );
}
