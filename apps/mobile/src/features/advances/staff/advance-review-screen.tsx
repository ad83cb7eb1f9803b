import type { AdvanceReview } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import { Banner, QueryGate, QueryView } from '../../../design-system';
import { AdvanceDatesCard, AdvanceProgressCard } from '../advance-cards';
import { CalculationCard } from '../calculation-card';
import { CoverageBanner, WeekHoursSection } from './advance-coverage';
import { AdvanceDecisionScreen } from './advance-decision-screen';
import { ExcessBanner } from './excess-banner';

function ReviewContent({ review }: { review: AdvanceReview }): ReactElement {
  const { t } = useTranslation(['advancesStaff', 'advances']);
  const { status, refuseReason: reason } = review;
  return (
    <>
      <AdvanceProgressCard advance={review} />
      {status === 'requested' && <CoverageBanner review={review} />}
      {status === 'refused' && (
        <Banner tone="danger" message={t('advances:explanations.refused', { reason })} />
      )}
      <ExcessBanner excessCents={review.excessCents} />
      <AdvanceDatesCard advance={review} />
      <WeekHoursSection review={review} />
      <CalculationCard
        title={t('calculation')}
        maximumLabel={t('maximum')}
        calculation={review.calculation}
      />
    </>
  );
}

export function AdvanceReviewDetail({
  id,
  headerVariant,
}: {
  id: string;
  headerVariant?: 'pane';
}): ReactElement {
  const { t } = useTranslation('advancesStaff');
  const reviewQuery = useApiQuery('getAdvanceReview', { params: { id } });
  return (
    <QueryGate query={reviewQuery} title={t('title')} headerVariant={headerVariant}>
      {(review) => (
        <AdvanceDecisionScreen review={review} headerVariant={headerVariant}>
          <QueryView query={reviewQuery}>{() => <ReviewContent review={review} />}</QueryView>
        </AdvanceDecisionScreen>
      )}
    </QueryGate>
  );
}

export function AdvanceReviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AdvanceReviewDetail id={id} />;
}
