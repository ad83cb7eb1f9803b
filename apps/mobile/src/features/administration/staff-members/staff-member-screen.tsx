import { capitalizeText, formatFullName } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import {
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  QueryGate,
  Screen,
  ScreenScrollView,
  StaleDataNotice,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { AuditLinksSection } from '../../audit/audit-links-section';
import type { AdministrationDetailProps } from '../administration-list';
import { StaffAccessSection } from './staff-access-section';
import { StaffMemberChips } from './staff-member-chips';

export function StaffMemberDetail({ id, headerVariant }: AdministrationDetailProps): ReactElement {
  const { t } = useTranslation(['administration', 'auth']);
  const { formatDayAndTime } = useFormats();
  const staffMemberQuery = useApiQuery('getStaffMember', { params: { id } });

  return (
    <QueryGate query={staffMemberQuery} headerVariant={headerVariant}>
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
          <StaleDataNotice query={staffMemberQuery} />
          <ScreenScrollView onRefresh={staffMemberQuery.refetch}>
            <StaffMemberChips staffMember={staffMember} />
            <ListCard>
              <ListRow
                leading={<IconTile icon={Mail} size="small" />}
                title={t('auth:fields.email')}
                subtitle={staffMember.email}
              />
              <ListRow
                leading={<IconTile icon={Store} size="small" />}
                title={t('tabs.branches')}
                subtitle={staffMember.staffBranches.map(({ name }) => name).join(', ')}
              />
              <ListRow
                leading={<IconTile icon={KeyRound} size="small" />}
                title={t('staff.totp')}
                subtitle={t(staffMember.hasTotp ? 'staff.totpOn' : 'staff.totpOff')}
              />
              {staffMember.status !== 'invited' && (
                <ListRow
                  leading={<IconTile icon={Clock} size="small" />}
                  title={t('staff.lastActive')}
                  subtitle={capitalizeText(formatDayAndTime(staffMember.lastActiveAt))}
                />
              )}
            </ListCard>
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
