import { getWeekStart, type Assignment } from '@relais/contracts';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useTimesheet } from '../time-entries/use-timesheet';
import { openEvaluation } from './assignment-actions';
import { AssignmentHero } from './assignment-details';
import { ViewHoursButton } from './view-hours-button';

export function ActiveAssignmentCard({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation('assignments');
  const { today } = useFormats();
  const timesheet = useTimesheet(getWeekStart(today)).data;
  return (
    <AssignmentHero assignment={assignment} weekMinutes={timesheet?.workedMinutes}>
      <Row gap={8} isWrapping>
        <ViewHoursButton
          assignment={assignment}
          label={t('viewHours')}
          getPath={(date) => `/hours?date=${date}`}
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
