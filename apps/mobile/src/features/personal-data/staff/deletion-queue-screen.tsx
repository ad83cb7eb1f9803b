import {
  countDaysBetween,
  DELETION_STAGES,
  formatFullName,
  type DeletionRequest,
  type DeletionStage,
} from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import { Avatar, EmptyState, StatusChip } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { QueueList } from '../../../navigation/staff/queue-list';
import type { QueueRowContent } from '../../../navigation/staff/queue-row';
import { QueueTabs } from '../../../navigation/staff/queue-tabs';
import { StaffSplitScreen } from '../../../navigation/staff/staff-split-screen';
import { useStableSelection } from '../../../navigation/staff/use-stable-selection';
import { DeletionRequestDetail } from './deletion-request-screen';
import { hasUnsettledAmounts } from './unsettled-section';

const URGENT_DAY_COUNT = 7;

export function DeletionQueueScreen(): ReactElement {
  const { t } = useTranslation('personalDataStaff');
  const { formatDate, today } = useFormats();
  const { stage = 'pending' } = useLocalSearchParams<{ stage?: DeletionStage }>();
  const requestsQuery = useApiListQuery('listDeletionRequests', { query: { stage } });
  const selection = useStableSelection(
    '/staff/deletion-requests',
    requestsQuery.data?.items,
    stage,
  );
  const { selectedId } = selection;

  function describeRequest(request: DeletionRequest): QueueRowContent {
    const content = {
      leading: <Avatar person={request} />,
      title: formatFullName(request),
      status: hasUnsettledAmounts(request) && <StatusChip tone="warning" label={t('unsettled')} />,
    };
    if (request.purgedAt)
      return {
        ...content,
        subtitle: t('purgedOn', { date: formatDate(request.purgedAt, 'date') }),
      };
    const dayCount = Math.max(countDaysBetween(today, request.dueDate), 0);
    return {
      ...content,
      subtitle: t('dueOn', { date: formatDate(request.dueDate, 'dayMonthLong') }),
      meta: t('remainingDays', { dayCount }),
      isMetaUrgent: dayCount <= URGENT_DAY_COUNT,
    };
  }

  return (
    <StaffSplitScreen
      section="deletionRequests"
      toolbar={
        <QueueTabs
          options={DELETION_STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
          value={stage}
          onChange={(nextStage) => router.setParams({ stage: nextStage, selectedId: '' })}
        />
      }
      detail={
        selectedId && (
          <DeletionRequestDetail key={selectedId} userId={selectedId} headerVariant="pane" />
        )
      }
    >
      <QueueList
        query={requestsQuery}
        selection={selection}
        describeItem={describeRequest}
        emptyState={
          <EmptyState
            illustration="emptyApplications"
            title={t(`empty.${stage}.title`)}
            message={t(`empty.${stage}.message`)}
          />
        }
      />
    </StaffSplitScreen>
  );
}
