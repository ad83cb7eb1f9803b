import type { AdvanceReview } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import { Banner, QueryGate, QueryView, Section } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { LimitWarnings } from '../../time-entries/limit-warnings';
import { StaffTimeEntryList } from '../../time-entries/staff/staff-time-entry-list';
import { AdvanceDatesCard, AdvanceProgressCard } from '../advance-cards';
import { CalculationCard } from '../calculation-card';
import { AdvanceDecisionScreen } from './advance-decision-screen';
import { ExcessBanner } from './excess-banner';

function CoverageBanner({ review }: { review: AdvanceReview }): ReactElement {
  const { t } = useTranslation('advancesStaff');
  const { formatWholeEuros } = useFormats();
  const { amountCents, approvableCents } = review;
  const { eligibleMaxCents } = review.calculation;
  if (amountCents <= approvableCents) return <Banner tone="success" message={t('covered')} />;
  if (amountCents <= eligibleMaxCents)
    return (
      <Banner
        tone="info"
        message={t('needsHours', { amount: formatWholeEuros(approvableCents) })}
      />
    );
  return (
    <Banner
      tone="danger"
      message={t('notCovered', { amount: formatWholeEuros(eligibleMaxCents) })}
    />
  );
}

function ReviewContent({ review }: { review: AdvanceReview }): ReactElement {
  const { t } = useTranslation(['advancesStaff', 'advances']);
  const { formatDuration } = useFormats();
  const { status, timesheet, refuseReason: reason } = review;
  return (
    <>
      <AdvanceProgressCard advance={review} />
      {status === 'requested' && <CoverageBanner review={review} />}
      {status === 'refused' && (
        <Banner tone="danger" message={t('advances:explanations.refused', { reason })} />
      )}
      <ExcessBanner excessCents={review.excessCents} />
      <AdvanceDatesCard advance={review} />
      <Section title={t('hours')} accessory={formatDuration(timesheet.workedMinutes)}>
        <LimitWarnings timeEntries={timesheet.timeEntries} />
        <StaffTimeEntryList timesheet={timesheet} />
      </Section>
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
