import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { hasSendFailed } from '../../offline/queue-item';
import { QueueItemActions } from '../../offline/queue-item-actions';
import { QueueStatusChip } from '../../offline/queue-status-chip';
import { formatShiftTimes, useAssignmentFormats } from '../assignments/use-assignment-formats';
import { DayRow } from './day-row';
import { TimeEntryStatusChip } from './time-entry-status-chip';
import type { LocalTimeEntry } from './use-timesheet';

function DecisionReason({ timeEntry }: { timeEntry: LocalTimeEntry }): ReactElement {
  const { t } = useTranslation('timeEntries');
  const { formatShiftDetails } = useAssignmentFormats();
  const { status, reason, originalShift } = timeEntry;
  const tone = status === 'rejected' ? 'danger' : 'warning';
  return (
    <Column
      fill={`${tone}Subtle`}
      radius="iconTileSmall"
      padding={12}
      gap={2}
      style={{ marginBottom: 12 }}
    >
      <Text variant="labelStrong" color={tone}>
        {t(status === 'rejected' ? 'rejectionReason' : 'correctionReason', { reason })}
      </Text>
      {originalShift && (
        <Text variant="label" color={tone}>
          {t('originalShift', {
            times: formatShiftTimes(originalShift),
            details: formatShiftDetails(originalShift),
          })}
        </Text>
      )}
    </Column>
  );
}

interface TimeEntryRowProps {
  timeEntry: LocalTimeEntry;
  action?: ReactNode;
  onPress?: () => void;
}

export function TimeEntryRow({ timeEntry, action, onPress }: TimeEntryRowProps): ReactElement {
  const { formatDuration } = useFormats();
  const { formatShiftDetails } = useAssignmentFormats();
  const { status, queueItem } = timeEntry;
  const statusChip = queueItem ? (
    <QueueStatusChip item={queueItem} />
  ) : (
    <TimeEntryStatusChip status={status} />
  );
  const isStatusBelow = !!queueItem || !!action;
  return (
    <Column>
      <DayRow
        date={timeEntry.workDate}
        title={formatShiftTimes(timeEntry)}
        subtitle={formatShiftDetails(timeEntry)}
        action={action}
        status={isStatusBelow && statusChip}
        onPress={onPress}
        trailing={
          <Column align="flex-end">
            <Text
              variant="titleSmall"
              style={status === 'rejected' && { textDecorationLine: 'line-through' }}
            >
              {formatDuration(timeEntry.workedMinutes)}
            </Text>
            {!isStatusBelow && statusChip}
          </Column>
        }
      />
      {!!timeEntry.reason && <DecisionReason timeEntry={timeEntry} />}
      {queueItem && hasSendFailed(queueItem) && (
        <Column style={{ paddingBottom: 12 }}>
          <QueueItemActions item={queueItem} />
        </Column>
      )}
    </Column>
  );
}
