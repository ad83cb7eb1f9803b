import { estimateWorkedMinutes, pickShift } from '@relais/contracts';
import { parseISO } from 'date-fns/parseISO';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, StatusChip, useToasts } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useServices } from '../../runtime/use-services';
import { formatShiftTimes } from '../assignments/use-assignment-formats';
import { DayRow } from './day-row';
import { useEnqueueTimeEntry } from './use-enqueue-time-entry';
import type { AssignmentDay } from './week-rows';

/** A work day without an entry. Its button submits the usual hours; the row opens the form. */
export function PlannedDayRow({
  day,
  onPress,
}: {
  day: AssignmentDay;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('timeEntries');
  const { formatDate, formatDuration } = useFormats();
  const { clock } = useServices();
  const { showError } = useToasts();
  const enqueueTimeEntry = useEnqueueTimeEntry();
  const { workDate } = day;
  const { id: assignmentId, usualHours, clientName, jobTitle } = day.assignment;
  const texts = usualHours
    ? {
        title: formatShiftTimes(usualHours),
        subtitle: t('planned', { duration: formatDuration(estimateWorkedMinutes(usualHours)) }),
      }
    : { title: clientName, subtitle: jobTitle };

  // In the morning, a night worker must not be offered tonight's shift in place of last night's.
  if (parseISO(`${workDate}T${usualHours?.startTime ?? '00:00'}`) > clock.getCurrentTime())
    return <DayRow {...texts} date={workDate} trailing={<StatusChip label={t('upcoming')} />} />;
  return (
    <DayRow
      {...texts}
      date={workDate}
      onPress={onPress}
      trailing={!usualHours && <StatusChip tone="accent" icon={PencilLine} label={t('toEnter')} />}
      action={
        usualHours && (
          <Button
            variant="accent"
            isCompact
            label={t('confirm')}
            accessibilityLabel={t('confirmDay', {
              times: texts.title,
              date: formatDate(workDate, 'weekdayDateLong'),
            })}
            isLoading={enqueueTimeEntry.isPending}
            onPress={() =>
              enqueueTimeEntry.mutate(
                { assignmentId, workDate, ...pickShift(usualHours) },
                { onError: showError },
              )
            }
          />
        )
      }
    />
  );
}
