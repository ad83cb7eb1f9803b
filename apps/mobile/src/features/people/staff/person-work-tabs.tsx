import { capitalizeText, getWeekStart } from '@relais/contracts';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import { Button, Divider, IconText, ListRow, QueryList } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { AdvanceStatusChip } from '../../advances/advance-status-chip';
import { AssignmentStatusChip } from '../../assignments/assignment-status-chip';
import { useAssignmentFormats } from '../../assignments/use-assignment-formats';
import { StaffPayDocumentCard } from '../../pay-documents/staff/staff-pay-document-card';
import { TimeEntryStatusChip } from '../../time-entries/time-entry-status-chip';

interface PersonTabProps {
  userId: string;
}

export function PersonAssignmentsTab({ userId }: PersonTabProps): ReactElement {
  const { t } = useTranslation('people');
  const { formatShortPeriod } = useAssignmentFormats();
  return (
    <QueryList
      query={useApiListQuery('listStaffAssignments', { query: { userId } })}
      ItemSeparatorComponent={Divider}
      emptyState={<IconText text={t('noRecords.assignments')} />}
      renderItem={({ item }) => (
        <ListRow
          title={item.jobTitle}
          subtitle={`${item.clientName} · ${formatShortPeriod(item)}`}
          trailing={<AssignmentStatusChip status={item.status} />}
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
    <QueryList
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
      ItemSeparatorComponent={Divider}
      emptyState={<IconText text={t('noRecords.timeEntries')} />}
      renderItem={({ item }) => (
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
  const { formatDate, formatWholeEuros } = useFormats();
  return (
    <QueryList
      query={useApiListQuery('listStaffAdvances', { query: { userId } })}
      ItemSeparatorComponent={Divider}
      emptyState={<IconText text={t('noRecords.advances')} />}
      renderItem={({ item }) => (
        <ListRow
          title={formatWholeEuros(item.amountCents)}
          subtitle={formatDate(item.createdAt, 'dateLong')}
          trailing={<AdvanceStatusChip status={item.status} />}
          onPress={() => router.push(`/staff/advances/${item.id}`)}
        />
      )}
    />
  );
}

export function PersonPayDocumentsTab({ userId }: PersonTabProps): ReactElement {
  const { t } = useTranslation(['people', 'payDocuments']);
  return (
    <QueryList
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
      renderItem={({ item }) => <StaffPayDocumentCard payDocument={item} />}
    />
  );
}
