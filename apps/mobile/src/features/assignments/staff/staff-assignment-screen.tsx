import { formatFullName, type StaffAssignment } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import { Button, ListSkeleton, QueryView, Screen } from '../../../design-system';
import { AssignmentHero, AssignmentPracticalDetails } from '../assignment-details';
import { PersonLinkButton } from './person-link-button';
import { StaffAssignmentActions } from './staff-assignment-actions';

function StaffAssignmentContent({ assignment }: { assignment: StaffAssignment }): ReactElement {
  const { t } = useTranslation('assignmentsStaff');
  const { status, user, endDate } = assignment;
  const timesheetId = status === 'ended' ? `${user.id}_${endDate}` : user.id;
  return (
    <>
      <AssignmentHero assignment={assignment}>
        {(status === 'active' || status === 'ended') && (
          <Button
            variant="accent"
            isCompact
            icon={Clock}
            label={t('viewHours')}
            onPress={() => router.push(`/staff/time-entries/${timesheetId}`)}
          />
        )}
      </AssignmentHero>
      {status !== 'cancelled' && <StaffAssignmentActions assignment={assignment} />}
      <AssignmentPracticalDetails assignment={assignment} />
    </>
  );
}

export function StaffAssignmentDetail({
  id,
  headerVariant,
}: {
  id: string;
  headerVariant?: 'pane';
}): ReactElement {
  const { t } = useTranslation('assignmentsStaff');
  const assignmentQuery = useApiQuery('getStaffAssignment', { params: { id } });
  const user = assignmentQuery.data?.user;
  return (
    <Screen
      headerVariant={headerVariant}
      title={user ? formatFullName(user) : t('detailTitle')}
      actions={user && <PersonLinkButton userId={user.id} />}
    >
      <QueryView query={assignmentQuery} skeleton={<ListSkeleton heroHeight={250} />}>
        {(assignment) => <StaffAssignmentContent assignment={assignment} />}
      </QueryView>
    </Screen>
  );
}

export function StaffAssignmentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StaffAssignmentDetail id={id} />;
}
