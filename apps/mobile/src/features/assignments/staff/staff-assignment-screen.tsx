import { formatFullName, type StaffAssignment } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import { ListSkeleton, QueryView, Screen } from '../../../design-system';
import { PersonLinkButton } from '../../people/staff/person-link-button';
import { AssignmentHero, AssignmentPracticalDetails } from '../assignment-details';
import { ViewHoursButton } from '../view-hours-button';
import { StaffAssignmentActions } from './staff-assignment-actions';

function StaffAssignmentContent({ assignment }: { assignment: StaffAssignment }): ReactElement {
  const { t } = useTranslation('assignmentsStaff');
  const { status, user } = assignment;
  return (
    <>
      <AssignmentHero assignment={assignment}>
        <ViewHoursButton
          assignment={assignment}
          label={t('viewHours')}
          getPath={(date) => `/staff/time-entries/${user.id}_${date}`}
        />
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
