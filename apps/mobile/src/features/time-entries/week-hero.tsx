import {
  addCalendarDays,
  calculatePayCents,
  getWeekStart,
  groupPayLines,
  isCountedTimeEntry,
  type Timesheet,
} from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  HeroCard,
  PeriodStepper,
  ProgressBar,
  Row,
  Text,
  useIsNarrowWindow,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useAssignmentFormats } from '../assignments/use-assignment-formats';
import type { WeekNavigation } from './use-week-navigation';

function WeekTotals({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const { t } = useTranslation('timeEntries');
  const { formatDuration, formatMoney } = useFormats();
  const { formatHourlyRate } = useAssignmentFormats();
  const isNarrow = useIsNarrowWindow();
  const { workedMinutes, plannedMinutes, timeEntries } = timesheet;
  const payLines = groupPayLines(timeEntries.filter(isCountedTimeEntry));
  const singleRateCents = payLines.length === 1 ? payLines[0]?.hourlyRateCents : undefined;
  return (
    <>
      <Row gap={8} justify="space-between" align="flex-end" isWrapping>
        <Column accessible>
          <Text variant={isNarrow ? 'titleLarge' : 'displayLarge'} color="accent">
            {formatDuration(workedMinutes)}
          </Text>
          <Text variant="label" color="onBrandSecondary">
            {plannedMinutes > 0
              ? t('ofPlanned', { duration: formatDuration(plannedMinutes) })
              : t('worked')}
          </Text>
        </Column>
        <Column accessible gap={2} align="flex-end" style={{ flexGrow: 1 }}>
          <Text variant="titleMedium" color="onBrand">
            {formatMoney(calculatePayCents(payLines))}
          </Text>
          <Text variant="label" color="onBrandSecondary" align="right">
            {singleRateCents
              ? t('grossAtRate', { rate: formatHourlyRate(singleRateCents) })
              : t('gross')}
          </Text>
        </Column>
      </Row>
      {plannedMinutes > 0 && (
        <ProgressBar isOnBrand label={t('worked')} fraction={workedMinutes / plannedMinutes} />
      )}
    </>
  );
}

export function WeekHero({
  weekStart,
  onChangeWeek,
  timesheet,
}: WeekNavigation & { timesheet?: Timesheet }): ReactElement {
  const { t } = useTranslation('timeEntries');
  const { today } = useFormats();
  const { formatWeek } = useAssignmentFormats();
  return (
    <HeroCard>
      <PeriodStepper
        title={formatWeek(weekStart)}
        previousLabel={t('previousWeek')}
        nextLabel={t('nextWeek')}
        hasNext={weekStart < getWeekStart(today)}
        onStep={(offset) => onChangeWeek(addCalendarDays(weekStart, 7 * offset))}
      />
      {timesheet && <WeekTotals timesheet={timesheet} />}
    </HeroCard>
  );
}
