import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  getVisibleData,
  QueryFallback,
  ScreenScrollView,
  StaleDataNotice,
  type QueryState,
} from '../../design-system';
import { LimitWarnings } from './limit-warnings';
import type { LocalTimesheet } from './use-timesheet';
import type { WeekNavigation } from './use-week-navigation';
import { WeekHero } from './week-hero';

interface TimesheetViewProps extends WeekNavigation {
  query: QueryState<LocalTimesheet>;
  children: (timesheet: LocalTimesheet) => ReactNode;
}

/** The week selector stays in every query state, so an uncached week offline is not a dead end. */
export function TimesheetView({
  query,
  children,
  ...navigation
}: TimesheetViewProps): ReactElement {
  const { t } = useTranslation('timeEntries');
  const timesheet = getVisibleData(query);

  function renderContent(): ReactNode {
    if (!timesheet) return <QueryFallback query={query} />;
    if (timesheet.assignments.length > 0 || timesheet.timeEntries.length > 0)
      return children(timesheet);
    return (
      <EmptyState
        illustration="emptyApplications"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }

  return (
    <>
      <StaleDataNotice query={query} />
      <ScreenScrollView onRefresh={query.refetch}>
        <WeekHero {...navigation} timesheet={timesheet} />
        <LimitWarnings timeEntries={timesheet?.timeEntries ?? []} />
        {renderContent()}
      </ScreenScrollView>
    </>
  );
}
