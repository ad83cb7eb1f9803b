import type { EvaluationCriterion } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  Card,
  Column,
  FieldErrorMessage,
  Row,
  StarRating,
  Text,
  useFormField,
  type SchemaForm,
} from '../../design-system';

const VERDICTS = ['veryPoor', 'poor', 'fair', 'good', 'excellent'] as const;
const MIN_LABEL_WIDTH = 84;

type EvaluationForm = SchemaForm<Record<EvaluationCriterion, number> & { comment: string }>;

export function OverallScoreCard({ form }: { form: EvaluationForm }): ReactElement {
  const { t } = useTranslation('evaluations');
  const { value, onChange, errorMessage } = useFormField(form, 'overall');
  const criterion = t('criteria.overall');
  const verdict = VERDICTS[value - 1];
  return (
    <Card gap={6}>
      <Text role="heading" variant="titleMedium" align="center">
        {t('overallTitle')}
      </Text>
      <StarRating
        size={44}
        label={criterion}
        value={value}
        onChange={onChange}
        getScoreLabel={(score) => t('criterionScore', { criterion, score })}
      />
      <Column align="center">
        <FieldErrorMessage message={errorMessage} />
        {!errorMessage && (
          <Text variant="bodyStrong" color={verdict ? 'brandText' : 'textSecondary'}>
            {verdict
              ? `${t(`verdicts.${verdict}`)} · ${t('score', { score: value })}`
              : t('chooseScore')}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export function ScoreRow({
  form,
  name,
}: {
  form: EvaluationForm;
  name: EvaluationCriterion;
}): ReactElement {
  const { t } = useTranslation('evaluations');
  const { fontScale } = useWindowDimensions();
  const { value, onChange, errorMessage } = useFormField(form, name);
  const criterion = t(`criteria.${name}`);
  return (
    <Column style={{ paddingVertical: 12 }}>
      <Row isWrapping style={{ marginRight: -8 }}>
        <Text variant="bodyStrong" style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}>
          {criterion}
        </Text>
        <StarRating
          label={criterion}
          value={value}
          onChange={onChange}
          getScoreLabel={(score) => t('criterionScore', { criterion, score })}
        />
      </Row>
      <FieldErrorMessage message={errorMessage} />
    </Column>
  );
}
