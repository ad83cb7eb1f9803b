import { formatFullName, normalizeSearchText } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery, useApiQuery, useDebouncedValue } from '../../api';
import { Avatar, Button, IconTile } from '../../design-system';
import { NotFoundScreen } from '../../navigation/not-found-screen';
import { useCurrentUser } from '../../runtime/use-services';
import { BranchSelect } from '../branches/branch-field';
import { AdministrationList, type AdministrationTab } from './administration-list';
import { ManagedBranchDetail } from './branches/managed-branch-screen';
import { StaffMemberChips } from './staff-members/staff-member-chips';
import { StaffMemberDetail } from './staff-members/staff-member-screen';
import { WorkerAccountDetail } from './worker-account-screen';

function StaffTab(): ReactElement {
  const { t } = useTranslation('administration');
  const [searchText, setSearchText] = useState('');
  const staffQuery = useApiListQuery(
    'listStaffMembers',
    { query: { query: useDebouncedValue(searchText) } },
    { keepsPreviousData: true },
  );
  return (
    <AdministrationList
      tab="staff"
      searchText={searchText}
      onSearch={setSearchText}
      query={staffQuery}
      describeItem={(staffMember) => ({
        leading: <Avatar person={staffMember} />,
        title: formatFullName(staffMember),
        subtitle: staffMember.staffBranches.map(({ name }) => name).join(', '),
        status: <StaffMemberChips staffMember={staffMember} />,
      })}
      Detail={StaffMemberDetail}
      footer={
        <Button
          icon={UserRoundPlus}
          label={t('staff.invite')}
          onPress={() => router.push('/staff/administration/staff/new')}
        />
      }
    />
  );
}

function BranchesTab(): ReactElement {
  const { t } = useTranslation('administration');
  const [searchText, setSearchText] = useState('');
  const { data, error, dataUpdatedAt, refetch } = useApiQuery('listBranches', { query: {} });
  const items = data?.items.filter(({ name, city }) =>
    normalizeSearchText(`${name} ${city}`).includes(normalizeSearchText(searchText)),
  );
  return (
    <AdministrationList
      tab="branches"
      searchText={searchText}
      onSearch={setSearchText}
      query={{ data: items && { items }, error, dataUpdatedAt, refetch }}
      describeItem={({ name, address, city }) => ({
        leading: <IconTile icon={Store} />,
        title: name,
        subtitle: `${address}, ${city}`,
      })}
      Detail={ManagedBranchDetail}
      footer={
        <Button
          icon={Plus}
          label={t('branches.create')}
          onPress={() => router.push('/staff/administration/branches/new')}
        />
      }
    />
  );
}

function WorkersTab(): ReactElement {
  const { t } = useTranslation('administration');
  const [searchText, setSearchText] = useState('');
  const [branchId, setBranchId] = useState(useCurrentUser().branchId);
  const accountsQuery = useApiListQuery(
    'listWorkerAccounts',
    { query: { branchId, query: useDebouncedValue(searchText) } },
    { keepsPreviousData: true },
  );
  return (
    <AdministrationList
      tab="workers"
      searchText={searchText}
      onSearch={setSearchText}
      filter={<BranchSelect label={t('branch')} value={branchId} onChange={setBranchId} />}
      query={accountsQuery}
      describeItem={(account) => ({
        leading: <Avatar person={account} />,
        title: formatFullName(account),
        subtitle: account.email ?? t('workers.purged'),
      })}
      Detail={WorkerAccountDetail}
    />
  );
}

export function AdministrationScreen(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: AdministrationTab }>();
  if (!useCurrentUser().isAdministrator) return <NotFoundScreen />;
  if (tab === 'branches') return <BranchesTab />;
  return tab === 'workers' ? <WorkersTab /> : <StaffTab />;
}
