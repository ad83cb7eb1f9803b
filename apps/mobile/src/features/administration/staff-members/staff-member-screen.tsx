import { formatFullName } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import {
  Card,
  DetailRow,
  IconButton,
  QueryGate,
  Screen,
  ScreenScrollView,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { AuditLinksSection } from '../../audit/audit-links-section';
import type { AdministrationDetailProps } from '../administration-list';
import { StaffAccessSection } from './staff-access-section';
import { StaffMemberChips } from './staff-member-chips';

export function StaffMemberDetail({ id, headerVariant }: AdministrationDetailProps): ReactElement {
  const { t } = useTranslation(['administration', 'auth']);
  const { formatDayAndTime } = useFormats();
  return (
    <QueryGate
      query={useApiQuery('getStaffMember', { params: { id } })}
      headerVariant={headerVariant}
    >
      {(staffMember) => (
        <Screen
          headerVariant={headerVariant}
          title={formatFullName(staffMember)}
          actions={
            <IconButton
              icon={Pencil}
              label={t('edit')}
              onPress={() => router.push(`/staff/administration/staff/${id}/edit`)}
            />
          }
        >
          <ScreenScrollView>
            <Card>
              <StaffMemberChips staffMember={staffMember} />
              <DetailRow label={t('auth:fields.email')} value={staffMember.email} />
              <DetailRow
                label={t('tabs.branches')}
                value={staffMember.staffBranches.map(({ name }) => name).join(', ')}
              />
              <DetailRow
                label={t('staff.totp')}
                value={t(staffMember.hasTotp ? 'staff.totpOn' : 'staff.totpOff')}
              />
              {staffMember.status !== 'invited' && (
                <DetailRow
                  label={t('staff.lastActive')}
                  value={formatDayAndTime(staffMember.lastActiveAt)}
                />
              )}
            </Card>
            <AuditLinksSection userId={id} isStaff />
            <StaffAccessSection staffMember={staffMember} />
          </ScreenScrollView>
        </Screen>
      )}
    </QueryGate>
  );
}

export function StaffMemberScreen(): ReactElement {
  return <StaffMemberDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
