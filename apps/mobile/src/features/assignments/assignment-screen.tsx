import type { Assignment } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
} from '../../design-system';
import { openPath } from '../../navigation/worker-tabs';
import { AssignmentActions } from './assignment-actions';
import { AssignmentHero, AssignmentPracticalDetails } from './assignment-details';
import { useAssignment } from './use-assignment';
import { ViewHoursButton } from './view-hours-button';

function AssignmentContent({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation('assignments');
  const { jobTitle, clientName } = assignment;
  const subject = encodeURIComponent(`${jobTitle} · ${clientName}`);
  return (
    <>
      <AssignmentHero assignment={assignment}>
        <ViewHoursButton
          assignment={assignment}
          label={t('viewHours')}
          getPath={(date) => `/hours?date=${date}`}
        />
      </AssignmentHero>
      <AssignmentActions assignment={assignment} />
      {assignment.isEvaluated && <Banner tone="success" message={t('evaluated')} />}
      <AssignmentPracticalDetails assignment={assignment} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={MessageCircle} />}
          title={t('contactBranch')}
          subtitle={t('contactBranchHint')}
          onPress={() => openPath(`/messages?subject=${subject}`)}
        />
      </ListCard>
    </>
  );
}

export function AssignmentScreen(): ReactElement {
  const { t } = useTranslation('assignments');
  const { id } = useLocalSearchParams<{ id: string }>();
  const assignmentQuery = useAssignment(id);
  return (
    <Screen title={t('detailTitle')}>
      <QueryView query={assignmentQuery} skeleton={<ListSkeleton heroHeight={250} rowCount={3} />}>
        {(assignment) => <AssignmentContent assignment={assignment} />}
      </QueryView>
    </Screen>
  );
}
