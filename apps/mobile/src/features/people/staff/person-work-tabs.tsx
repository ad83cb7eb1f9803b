import { capitalizeText, getWeekStart } from '@relais/contracts';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import { Button, IconText, ListRow, QueryRowList, Row, Text } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { AdvanceHistoryRow } from '../../advances/advance-history-row';
import { AssignmentStatusChip } from '../../assignments/assignment-status-chip';
import { AssignmentTile } from '../../assignments/assignment-tile';
import { useAssignmentFormats } from '../../assignments/use-assignment-formats';
import { StaffPayDocumentRow } from '../../pay-documents/staff/staff-pay-document-row';
import { TimeEntryStatusChip } from '../../time-entries/time-entry-status-chip';

interface PersonTabProps {
  userId: string;
}

export function PersonAssignmentsTab({ userId }: PersonTabProps): ReactElement {
  const { t } = useTranslation('people');
  const { formatShortPeriod } = useAssignmentFormats();
  return (
    <QueryRowList
      query={useApiListQuery('listStaffAssignments', { query: { userId } })}
      emptyState={<IconText text={t('noRecords.assignments')} />}
      renderRow={(item) => (
        <ListRow
          leading={<AssignmentTile sector={item.sector} />}
          title={item.jobTitle}
          subtitle={
            <Row isWrapping style={{ columnGap: 8 }}>
              <AssignmentStatusChip status={item.status} />
              <Text
                variant="label"
                color="textSecondary"
              >{`${item.clientName} · ${formatShortPeriod(item)}`}</Text>
            </Row>
          }
          onPress={() => router.push(`/staff/assignments/${item.id}`)}
        />
      )}
    />
  );
}

export function PersonTimeEntriesTab({ userId }: PersonTabProps): ReactElement {
  const { t } = useTranslation('people');
  const { today, formatDate, formatDuration } = useFormats();
  const openWeek = (date: string): void =>
    router.push(`/staff/time-entries/${userId}_${getWeekStart(date)}`);
  return (
    <QueryRowList
      query={useApiListQuery('listStaffTimeEntries', { query: { userId } })}
      header={
        <Button
          variant="tonal"
          isCompact
          icon={CalendarDays}
          label={t('openWeek')}
          onPress={() => openWeek(today)}
        />
      }
      emptyState={<IconText text={t('noRecords.timeEntries')} />}
      renderRow={(item) => (
        <ListRow
          title={`${capitalizeText(formatDate(item.workDate, 'weekdayDate'))} · ${formatDuration(item.workedMinutes)}`}
          subtitle={`${item.startTime} – ${item.endTime} · ${item.clientName}`}
          trailing={<TimeEntryStatusChip status={item.status} />}
          onPress={() => openWeek(item.workDate)}
        />
      )}
    />
  );
}

export function PersonAdvancesTab({ userId }: PersonTabProps): ReactElement {
  const { t } = useTranslation('people');
  return (
    <QueryRowList
      query={useApiListQuery('listStaffAdvances', { query: { userId } })}
      emptyState={<IconText text={t('noRecords.advances')} />}
      renderRow={(item) => (
        <AdvanceHistoryRow
          advance={item}
          onPress={() => router.push(`/staff/advances/${item.id}`)}
        />
      )}
    />
  );
}

export function PersonPayDocumentsTab({ userId }: PersonTabProps): ReactElement {
  const { t } = useTranslation(['people', 'payDocuments']);
  return (
    <QueryRowList
      query={useApiListQuery('listStaffPayDocuments', { query: { userId } })}
      header={
        <Button
          variant="tonal"
          isCompact
          icon={FilePlus}
          label={t('payDocuments:staff.publishTitle')}
          onPress={() => router.push(`/staff/pay/new?userId=${userId}`)}
        />
      }
      emptyState={<IconText text={t('noRecords.payDocuments')} />}
      renderRow={(item) => <StaffPayDocumentRow omitsName payDocument={item} />}
    />
  );
}
