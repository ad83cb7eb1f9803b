import { getWeekStart, type Assignment } from '@relais/contracts';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useTimesheet } from '../time-entries/use-timesheet';
import { openEvaluation } from './assignment-actions';
import { AssignmentHero } from './assignment-details';

export function ActiveAssignmentCard({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation('assignments');
  const { today, formatDuration } = useFormats();
  const timesheet = useTimesheet(getWeekStart(today)).data;
  const weekFacts = timesheet && [
    { label: t('facts.week'), value: formatDuration(timesheet.workedMinutes) },
  ];
  return (
    <AssignmentHero assignment={assignment} extraFacts={weekFacts}>
      <Row gap={8} isWrapping>
        <Button
          variant="accent"
          isCompact
          isFlexible
          icon={Clock}
          label={t('viewHours')}
          onPress={() => router.push('/hours')}
        />
        <Button
          variant="onBrand"
          isCompact
          isFlexible
          label={t('viewDetails')}
          onPress={() => router.push(`/assignments/${assignment.id}`)}
        />
        {assignment.canEvaluate && (
          <Button
            variant="onBrand"
            isCompact
            isFlexible
            icon={Star}
            label={t('evaluate')}
            onPress={() => openEvaluation(assignment)}
          />
        )}
      </Row>
    </AssignmentHero>
  );
}
