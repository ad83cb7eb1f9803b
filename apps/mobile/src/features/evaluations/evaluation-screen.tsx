import {
  MAX_EVALUATION_COMMENT_LENGTH,
  submitEvaluationSchema,
  type Assignment,
} from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useRequestId } from '../../api';
import {
  Button,
  Column,
  EmptyState,
  FormScreen,
  FormTextField,
  IconText,
  ListCard,
  ListRow,
  QueryGate,
  Screen,
  ScreenScrollView,
  useSchemaForm,
  useToasts,
} from '../../design-system';
import { useErrorTexts } from '../../i18n/use-error-texts';
import { useFormats } from '../../i18n/use-formats';
import { navigateBack } from '../../navigation/navigate-back';
import { openPath } from '../../navigation/worker-tabs';
import { AssignmentTile } from '../assignments/assignment-tile';
import { useAssignment } from '../assignments/use-assignment';
import { OverallScoreCard, ScoreRow } from './score-fields';

function AssignmentSummary({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation('evaluations');
  const { formatDate } = useFormats();
  const { sector, jobTitle, clientName, status, endDate } = assignment;
  return (
    <Column style={{ marginVertical: -12 }}>
      <ListRow
        leading={<AssignmentTile sector={sector} />}
        title={`${jobTitle} · ${clientName}`}
        subtitle={t(status === 'ended' ? 'endedOn' : 'endsOn', {
          date: formatDate(endDate, 'dateLong'),
        })}
      />
    </Column>
  );
}

function EvaluationForm({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation('evaluations');
  const { showSuccess } = useToasts();
  const { requestId } = useRequestId();
  const submitEvaluation = useApiMutation('submitEvaluation');
  const form = useSchemaForm({
    schema: submitEvaluationSchema.omit(['id', 'assignmentId']),
    defaultValues: { overall: 0, workplace: 0, safety: 0, support: 0, comment: '' },
    async onSubmit(fields) {
      await submitEvaluation.mutateAsync({
        body: { ...fields, id: requestId, assignmentId: assignment.id },
      });
      showSuccess(t('submitted'));
      navigateBack();
    },
  });
  return (
    <FormScreen form={form} title={t('title')} headerVariant="modal" submitLabel={t('submit')}>
      <AssignmentSummary assignment={assignment} />
      <Column gap={12}>
        <OverallScoreCard form={form} />
        <ListCard>
          <ScoreRow form={form} name="workplace" />
          <ScoreRow form={form} name="safety" />
          <ScoreRow form={form} name="support" />
        </ListCard>
        <FormTextField
          form={form}
          name="comment"
          kind="multiline"
          label={t('comment')}
          characterLimit={MAX_EVALUATION_COMMENT_LENGTH}
        />
        <IconText text={t('hint')} />
      </Column>
    </FormScreen>
  );
}

function ClosedEvaluation({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation('evaluations');
  const { translateErrorCode } = useErrorTexts();
  const code = assignment.isEvaluated ? 'evaluation_already_submitted' : 'evaluation_not_open';
  return (
    <Screen title={t('title')} headerVariant="modal">
      <ScreenScrollView gap={16}>
        <AssignmentSummary assignment={assignment} />
        <EmptyState
          illustration="emptyMessages"
          title={t(assignment.isEvaluated ? 'submittedTitle' : 'closedTitle')}
          message={translateErrorCode(code)}
        >
          <Button label={t('seeAssignments')} onPress={() => openPath('/assignments')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

export function EvaluationScreen(): ReactElement {
  const { t } = useTranslation('evaluations');
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  const assignmentQuery = useAssignment(assignmentId);
  return (
    <QueryGate query={assignmentQuery} title={t('title')} headerVariant="modal">
      {(assignment) =>
        assignment.canEvaluate ? (
          <EvaluationForm assignment={assignment} />
        ) : (
          <ClosedEvaluation assignment={assignment} />
        )
      }
    </QueryGate>
  );
}
