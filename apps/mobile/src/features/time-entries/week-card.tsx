import { capitalizeText, countDaysBetween } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Row, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { PlannedDayRow } from './planned-day-row';
import type { ShiftDraft } from './shift-sheet';
import { TimeEntryRow } from './time-entry-row';
import type { LocalTimesheet } from './use-timesheet';
import { buildWeekRows, getAssignmentDayKey, type WeekRow } from './week-rows';

function RestRow({ firstDate, lastDate }: { firstDate: string; lastDate: string }): ReactElement {
  const { t } = useTranslation('timeEntries');
  const { formatDate } = useFormats();
  const days = {
    first: formatDate(firstDate, 'weekdayDay'),
    last: formatDate(lastDate, 'weekdayDay'),
  };
  const rangeKey = countDaysBetween(firstDate, lastDate) === 1 ? 'twoDays' : 'dayRange';
  return (
    <Row accessible gap={12} style={{ paddingVertical: 14 }}>
      <Text color="textSecondary" isFlexible>
        {capitalizeText(firstDate === lastDate ? days.first : t(rangeKey, days))}
      </Text>
      <Text variant="labelStrong" color="textSecondary">
        {t('rest')}
      </Text>
    </Row>
  );
}

interface WeekCardProps {
  timesheet: LocalTimesheet;
  onOpenDraft: (draft: ShiftDraft) => void;
}

export function WeekCard({ timesheet, onOpenDraft }: WeekCardProps): ReactElement {
  function renderRow(row: WeekRow): ReactElement {
    if (row.kind === 'rest') return <RestRow key={row.firstDate} {...row} />;
    if (row.kind === 'planned') {
      const { day } = row;
      return (
        <PlannedDayRow
          key={getAssignmentDayKey(day)}
          day={day}
          onPress={() => onOpenDraft({ day })}
        />
      );
    }
    const { timeEntry } = row;
    const isEditable = timeEntry.status !== 'approved' && timeEntry.queueItem?.status !== 'failed';
    return (
      <TimeEntryRow
        key={timeEntry.id}
        timeEntry={timeEntry}
        onPress={isEditable ? () => onOpenDraft({ timeEntry }) : undefined}
      />
    );
  }

  return <ListCard>{buildWeekRows(timesheet).map(renderRow)}</ListCard>;
}
