import type { Assignment } from '@relais/contracts';
import { router } from 'expo-router';
import FileBadge from 'lucide-react-native/icons/file-badge';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../design-system';
import { openPath } from '../../navigation/worker-tabs';

export function openEvaluation({ id }: Assignment): void {
  router.push(`/evaluations/new?assignmentId=${id}`);
}

/** The actions at the end of an assignment. Renders nothing before then. */
export function AssignmentActions({ assignment }: { assignment: Assignment }): ReactElement | null {
  const { t } = useTranslation('assignments');
  const hasEnded = assignment.status === 'ended';
  if (!hasEnded && !assignment.canEvaluate) return null;
  return (
    <Row gap={8} isWrapping>
      {assignment.canEvaluate && (
        <Button
          isCompact
          isFlexible
          icon={Star}
          label={t('evaluate')}
          onPress={() => openEvaluation(assignment)}
        />
      )}
      {hasEnded && (
        <Button
          variant="tonal"
          isCompact
          isFlexible
          icon={FileBadge}
          label={t('certificate')}
          onPress={() => openPath('/pay?tab=certificates')}
        />
      )}
    </Row>
  );
}
