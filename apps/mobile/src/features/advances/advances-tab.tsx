import type { AdvanceEligibility } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery, useApiQuery } from '../../api';
import { Column, EmptyState, HeroCard, QueryRowList, Section, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useAssignmentFormats } from '../assignments/use-assignment-formats';
import { AdvanceProgressCard } from './advance-cards';
import { AdvanceHistoryRow } from './advance-history-row';
import { DisabledReasonBanner } from './disabled-reason-banner';
import { RequestAdvanceButton } from './request-advance-button';

function CurrentWeekSummary({ eligibility }: { eligibility: AdvanceEligibility }): ReactElement {
  const { t } = useTranslation('advances');
  const { formatWholeEuros } = useFormats();
  const { formatWeek } = useAssignmentFormats();
  const { openAdvance, disabledReason, eligibleMaxCents, weekStart } = eligibility;
  if (disabledReason) {
    return (
      <>
        {openAdvance && (
          <AdvanceProgressCard
            advance={openAdvance}
            onPress={() => router.push(`/advances/${openAdvance.id}`)}
          />
        )}
        <DisabledReasonBanner eligibility={eligibility} />
      </>
    );
  }
  return (
    <HeroCard gap={16}>
      <Column accessible>
        <Text variant="labelStrong" color="onBrand">
          {t('available')}
        </Text>
        <Text variant="displayLarge" color="accent">
          {formatWholeEuros(eligibleMaxCents)}
        </Text>
        <Text variant="label" color="onBrandSecondary">
          {formatWeek(weekStart)}
        </Text>
      </Column>
      <RequestAdvanceButton eligibility={eligibility} />
    </HeroCard>
  );
}

/** This week's advance and the history. It scrolls by itself: render it directly in a Screen. */
export function AdvancesTab(): ReactElement {
  const { t } = useTranslation('advances');
  const eligibilityQuery = useApiQuery('getAdvanceEligibility');
  const advancesQuery = useApiListQuery('listAdvances', { query: {} });
  const eligibility = eligibilityQuery.data;
  const items = advancesQuery.data?.items.filter(({ id }) => id !== eligibility?.openAdvance?.id);
  const disabledButton = eligibility?.disabledReason && (
    <RequestAdvanceButton eligibility={eligibility} />
  );

  return (
    <QueryRowList
      query={{
        ...advancesQuery,
        data: items && { items },
        refetch: () => Promise.all([advancesQuery.refetch(), eligibilityQuery.refetch()]),
      }}
      header={
        <>
          {eligibility && <CurrentWeekSummary eligibility={eligibility} />}
          {!!items?.length && <Section title={t('history')} />}
        </>
      }
      footer={disabledButton}
      renderRow={(advance) => (
        <AdvanceHistoryRow
          advance={advance}
          onPress={() => router.push(`/advances/${advance.id}`)}
        />
      )}
      emptyState={
        eligibility?.openAdvance ? (
          <RequestAdvanceButton eligibility={eligibility} />
        ) : (
          <EmptyState
            illustration="emptyPayslips"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        )
      }
    />
  );
}
