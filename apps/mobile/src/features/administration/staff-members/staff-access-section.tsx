import { formatFullName, type StaffMember } from '@relais/contracts';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import { ConfirmationSheet, ListCard, ListRow, Section, useToasts } from '../../../design-system';

const ACTION_ICONS = {
  resendInvitation: Send,
  resetStaffTotp: RotateCcw,
  deactivateStaffMember: UserRoundX,
  reactivateStaffMember: UserRoundCheck,
};

function AccessActionRow({
  routeName,
  staffMember,
}: {
  routeName: keyof typeof ACTION_ICONS;
  staffMember: StaffMember;
}): ReactElement {
  const { t } = useTranslation('administration', { keyPrefix: 'staff.actions' });
  const { showSuccess } = useToasts();
  const mutation = useApiMutation(routeName);
  const [isConfirming, setIsConfirming] = useState(false);
  const appearanceProps = {
    icon: ACTION_ICONS[routeName],
    isDestructive: routeName === 'deactivateStaffMember',
  };

  async function runAction(): Promise<void> {
    await mutation.mutateAsync({ params: { id: staffMember.id } });
    showSuccess(t(`${routeName}.done`));
  }

  return (
    <>
      <ListRow
        {...appearanceProps}
        title={t(`${routeName}.label`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        {...appearanceProps}
        isOpen={isConfirming}
        title={t(`${routeName}.title`, { name: formatFullName(staffMember) })}
        message={t(`${routeName}.message`)}
        confirmLabel={t(`${routeName}.label`)}
        onConfirm={runAction}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function StaffAccessSection({ staffMember }: { staffMember: StaffMember }): ReactElement {
  const { t } = useTranslation('administration');
  const { status, hasTotp } = staffMember;
  return (
    <Section isCompact title={t('staff.access')}>
      <ListCard>
        {status === 'invited' && (
          <AccessActionRow routeName="resendInvitation" staffMember={staffMember} />
        )}
        {hasTotp && <AccessActionRow routeName="resetStaffTotp" staffMember={staffMember} />}
        {status === 'deactivated' && (
          <AccessActionRow routeName="reactivateStaffMember" staffMember={staffMember} />
        )}
        {status !== 'deactivated' && (
          <AccessActionRow routeName="deactivateStaffMember" staffMember={staffMember} />
        )}
      </ListCard>
    </Section>
  );
}
