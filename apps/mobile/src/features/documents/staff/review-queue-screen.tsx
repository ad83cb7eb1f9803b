import { capitalizeText, formatFullName, type StaffDocumentSummary } from '@relais/contracts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import { Avatar, EmptyState, useBadgeLabel } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { QueueList } from '../../../navigation/staff/queue-list';
import type { QueueRowContent } from '../../../navigation/staff/queue-row';
import { QueueTabs } from '../../../navigation/staff/queue-tabs';
import { StaffSplitScreen, useDetailSelection } from '../../../navigation/staff/staff-split-screen';
import { useCurrentTime } from '../../../runtime/use-current-time';
import { DocumentReview } from './document-review-screen';
import { ReviewStatusChip } from './review-status-chip';

const URGENT_WAITING_DAYS = 2;

type QueueStatus = 'pending' | 'reviewed';

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation(['documentsStaff', 'documents']);
  const { formatTimestamp } = useFormats();
  const currentTime = useCurrentTime();
  const [status, setStatus] = useState<QueueStatus>('pending');
  const documentsQuery = useApiListQuery('listStaffDocuments', { query: { status } });
  const pendingLabel = useBadgeLabel(t('statuses.pending'), documentsQuery.data?.pendingCount ?? 0);

  // The default selection is kept, so a colleague's decision never swaps the document under review.
  const firstId = documentsQuery.data?.items[0]?.id;
  const [defaultId, setDefaultId] = useState<string>();
  if (!defaultId && firstId && !documentsQuery.isFetching) setDefaultId(firstId);
  const selection = useDetailSelection('/staff/documents', defaultId ?? firstId);
  const { selectedId, selectItem } = selection;

  function changeStatus(newStatus: QueueStatus): void {
    setStatus(newStatus);
    setDefaultId(undefined);
    router.setParams({ selectedId: '' });
  }

  function describeItem(document: StaffDocumentSummary): QueueRowContent {
    const { user, type, label, uploadedAt, reviewedAt } = document;
    const waitingDays = differenceInCalendarDays(currentTime, uploadedAt);
    const isMetaUrgent = !reviewedAt && waitingDays >= URGENT_WAITING_DAYS;
    return {
      leading: <Avatar person={user} />,
      title: formatFullName(user),
      subtitle: label ?? t(`documents:types.${type}`),
      meta: isMetaUrgent
        ? t('waitingDays', { count: waitingDays })
        : capitalizeText(formatTimestamp(reviewedAt ?? uploadedAt)),
      isMetaUrgent,
      status: !!reviewedAt && <ReviewStatusChip status={document.status} />,
    };
  }

  const tabs = [
    { value: 'pending', label: pendingLabel },
    { value: 'reviewed', label: t('reviewedTab') },
  ] as const;
  return (
    <StaffSplitScreen
      section="documents"
      subtitle={t(`order.${status}`)}
      toolbar={<QueueTabs options={tabs} value={status} onChange={changeStatus} />}
      detail={
        selectedId && (
          <DocumentReview
            key={selectedId}
            headerVariant="pane"
            documentId={selectedId}
            onSelect={selectItem}
          />
        )
      }
    >
      <QueueList
        query={documentsQuery}
        selection={selection}
        describeItem={describeItem}
        emptyState={
          <EmptyState
            illustration="emptyPayslips"
            title={t(`empty.${status}.title`)}
            message={t(`empty.${status}.message`)}
          />
        }
      />
    </StaffSplitScreen>
  );
}
