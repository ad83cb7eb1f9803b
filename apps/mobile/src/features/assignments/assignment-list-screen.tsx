import type { Assignment } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../api';
import { Button, EmptyState, ListSkeleton, QueryList, Screen, Section } from '../../design-system';
import { openPath } from '../../navigation/worker-tabs';
import { ActiveAssignmentCard } from './active-assignment-card';
import { AssignmentCard } from './assignment-card';

export function AssignmentListScreen(): ReactElement {
  const { t } = useTranslation('assignments');
  const assignmentsQuery = useApiListQuery('listAssignments', { query: {} });
  const assignments = assignmentsQuery.data?.items ?? [];

  function renderAssignment({ item, index }: { item: Assignment; index: number }): ReactElement {
    const card = <AssignmentCard assignment={item} />;
    if (assignments[index - 1]?.status === item.status) return card;
    if (item.status === 'active') return <ActiveAssignmentCard assignment={item} />;
    return <Section title={t(`sections.${item.status}`)}>{card}</Section>;
  }

  return (
    <Screen title={t('title')} headerVariant="root">
      <QueryList
        query={assignmentsQuery}
        renderItem={renderAssignment}
        getItemType={({ status }) => status}
        skeleton={<ListSkeleton heroHeight={250} rowCount={2} />}
        emptyState={
          <EmptyState
            illustration="emptyApplications"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          >
            <Button label={t('viewOffers')} onPress={() => openPath('/offers')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
