import { getDeclarationPeriod, type MonthlySummary } from '@relais/contracts';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import {
  Banner,
  Button,
  EmptyState,
  getVisibleData,
  ListSkeleton,
  QueryFallback,
  Screen,
  ScreenScrollView,
  Section,
  StaleDataNotice,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useLinkActions } from '../links/use-link-actions';
import { AssignmentMonthCard } from './assignment-month-card';
import { MonthHero } from './month-hero';

const FRANCE_TRAVAIL_URL = 'https://www.francetravail.fr';

function MonthDetails({ summary: { assignments } }: { summary: MonthlySummary }): ReactElement {
  const { t } = useTranslation('monthlySummary');
  if (assignments.length === 0) {
    return (
      <EmptyState illustration="emptyPayslips" title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button label={t('seeHours')} onPress={() => router.dismissTo('/hours')} />
      </EmptyState>
    );
  }
  return (
    <>
      <Banner tone="info" title={t('estimateTitle')} message={t('estimateMessage')} />
      <Section title={t('byAssignment')}>
        {assignments.map((assignment) => (
          <AssignmentMonthCard key={assignment.id} assignment={assignment} />
        ))}
      </Section>
    </>
  );
}

export function MonthlySummaryScreen(): ReactElement {
  const { t } = useTranslation('monthlySummary');
  const [period, setPeriod] = useState(getDeclarationPeriod(useFormats().today));
  const summaryQuery = useApiQuery('getMonthlySummary', { params: { period } });
  const summary = getVisibleData(summaryQuery);
  const { openUrl } = useLinkActions();
  const footer = !!summary?.assignments.length && (
    <Button
      icon={ExternalLink}
      label={t('openFranceTravail')}
      onPress={() => openUrl(FRANCE_TRAVAIL_URL)}
    />
  );
  return (
    <Screen title={t('title')} subtitle={t('subtitle')} footer={footer}>
      <StaleDataNotice query={summaryQuery} />
      <ScreenScrollView onRefresh={summaryQuery.refetch}>
        <MonthHero period={period} onChangePeriod={setPeriod} summary={summary} />
        {summary ? (
          <MonthDetails summary={summary} />
        ) : (
          <QueryFallback
            query={summaryQuery}
            skeleton={<ListSkeleton heroHeight={150} rowCount={2} />}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
