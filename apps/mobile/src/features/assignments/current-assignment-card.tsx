import { getWeekStart, isUsualWorkDate, listPeriodDates, type Assignment } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, HeroCard, ProgressBar, Row, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { formatWorkplace } from '../offers/format-workplace';

const MAX_SEGMENT_COUNT = 25;

/** One segment a work day, with a wider gap between weeks. */
function DaySegments({ workDates, today }: { workDates: string[]; today: string }): ReactElement {
  return (
    <Row aria-hidden gap={2}>
      {workDates.map((date, index) => {
        const startsWeek = getWeekStart(date) !== getWeekStart(workDates[index - 1] ?? date);
        return (
          <Column
            key={date}
            isFlexible
            fill={date <= today ? 'accent' : 'brandElevated'}
            radius="full"
            style={{ height: 8, marginLeft: startsWeek ? 5 : 0 }}
          />
        );
      })}
    </Row>
  );
}

/** Home's hero: an active assignment with its progress, or a planned one with its start. */
export function CurrentAssignmentCard({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation('assignments');
  const { today, formatDate, formatRelativeDay } = useFormats();
  const workDates = listPeriodDates(assignment).filter((date) => isUsualWorkDate(date, assignment));
  const dayCount = workDates.length;
  const dayNumber = workDates.filter((date) => date <= today).length;
  const progressText =
    dayNumber > 0
      ? t('dayProgress', { dayNumber, dayCount })
      : t('starts', { day: formatRelativeDay(assignment.startDate, 'weekdayDate') });

  return (
    <HeroCard
      heading={{
        overline: t(assignment.status === 'planned' ? 'next' : 'current'),
        title: assignment.jobTitle,
        subtitle: formatWorkplace(assignment),
      }}
      onPress={() => router.push(`/assignments/${assignment.id}`)}
    >
      <Column gap={8}>
        <Row justify="space-between" isWrapping style={{ columnGap: 12 }}>
          <Text variant="labelStrong" color="onBrand">
            {progressText}
          </Text>
          <Text variant="label" color="onBrandSecondary">
            {t('until', { date: formatDate(assignment.endDate, 'weekdayDate') })}
          </Text>
        </Row>
        {dayCount > MAX_SEGMENT_COUNT ? (
          <ProgressBar isOnBrand fraction={dayNumber / dayCount} label={progressText} />
        ) : (
          <DaySegments workDates={workDates} today={today} />
        )}
      </Column>
    </HeroCard>
  );
}
