import {
  EVALUATION_CRITERIA,
  formatFullName,
  MAX_EVALUATION_SCORE,
  MAX_LOW_SAFETY_SCORE,
  type ClientRating,
  type StaffEvaluation,
} from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery, useApiQuery } from '../../../api';
import {
  Avatar,
  Card,
  Column,
  DetailRow,
  HeroCard,
  ListRow,
  NotFoundState,
  ProgressBar,
  QueryList,
  Row,
  Screen,
  StatusChip,
  Text,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';

function MeanScoresCard({ rating }: { rating: ClientRating }): ReactElement {
  const { t } = useTranslation('evaluations');
  const { formatNumber } = useFormats();
  return (
    <HeroCard gap={16}>
      {EVALUATION_CRITERIA.map((criterion) => (
        <Column key={criterion} gap={6}>
          <DetailRow
            isOnBrand
            label={t(`criteria.${criterion}`)}
            value={t('score', { score: formatNumber(rating[criterion], 1) })}
          />
          <ProgressBar
            isOnBrand
            label={t(`criteria.${criterion}`)}
            fraction={rating[criterion] / MAX_EVALUATION_SCORE}
          />
        </Column>
      ))}
    </HeroCard>
  );
}

function EvaluationCard({ evaluation }: { evaluation: StaffEvaluation }): ReactElement {
  const { t } = useTranslation('evaluations');
  const { formatRelativeDay } = useFormats();
  const { user, jobTitle, createdAt, comment, assignmentId, safety } = evaluation;
  return (
    <Card gap={0} style={{ paddingTop: 3 }}>
      <ListRow
        leading={<Avatar person={user} />}
        title={formatFullName(user)}
        subtitle={`${jobTitle} · ${formatRelativeDay(createdAt)}`}
        onPress={() => router.push(`/staff/assignments/${assignmentId}`)}
      />
      <Column gap={12}>
        <Row gap={6} isWrapping>
          {EVALUATION_CRITERIA.map((criterion) => (
            <StatusChip
              key={criterion}
              tone={criterion === 'safety' && safety <= MAX_LOW_SAFETY_SCORE ? 'danger' : 'neutral'}
              label={`${t(`criteria.${criterion}`)} ${evaluation[criterion]}/${MAX_EVALUATION_SCORE}`}
            />
          ))}
        </Row>
        {!!comment && <Text selectable>{comment}</Text>}
      </Column>
    </Card>
  );
}

export function ClientEvaluationsDetail({
  clientKey,
  headerVariant,
}: {
  clientKey: string;
  headerVariant?: 'pane';
}): ReactElement {
  const { t } = useTranslation('evaluationsStaff');
  const rating = useApiQuery('listClientRatings', { query: { clientKey } }).data?.items[0];
  const evaluationsQuery = useApiListQuery('listStaffEvaluations', { query: { clientKey } });
  return (
    <Screen
      headerVariant={headerVariant}
      title={rating?.clientName ?? t('title')}
      subtitle={rating && t('evaluationCount', { count: rating.evaluationCount })}
    >
      <QueryList
        query={evaluationsQuery}
        header={rating && <MeanScoresCard rating={rating} />}
        renderItem={({ item }) => <EvaluationCard evaluation={item} />}
        emptyState={<NotFoundState />}
      />
    </Screen>
  );
}

export function ClientEvaluationsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClientEvaluationsDetail clientKey={id} />;
}
