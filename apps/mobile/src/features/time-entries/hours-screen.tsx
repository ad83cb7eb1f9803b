import { router, useLocalSearchParams } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { Banner, Button, Screen } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { MonthlySummaryLink } from '../monthly-summary/monthly-summary-link';
import type { ShiftDraft } from './shift-sheet';
import { TimeEntrySheet } from './time-entry-sheet';
import { TimesheetView } from './timesheet-view';
import { useTimesheet } from './use-timesheet';
import { useWeekNavigation } from './use-week-navigation';
import { WeekCard } from './week-card';
import { listEnterableDays } from './week-rows';

function AvailableAdvanceLink({ weekStart }: { weekStart: string }): ReactElement | null {
  const { t } = useTranslation('advances');
  const { formatWholeEuros } = useFormats();
  const eligibility = useApiQuery('getAdvanceEligibility').data;
  if (eligibility?.weekStart !== weekStart || eligibility.disabledReason) return null;
  return (
    <Banner
      tone="success"
      icon={HandCoins}
      title={t('availableAmount', { amount: formatWholeEuros(eligibility.eligibleMaxCents) })}
      onPress={() => router.push('/advances/new')}
    />
  );
}

export function HoursScreen(): ReactElement {
  const { t } = useTranslation('timeEntries');
  const { today } = useFormats();
  const navigation = useWeekNavigation(useLocalSearchParams<{ date?: string }>().date);
  const timesheetQuery = useTimesheet(navigation.weekStart);
  const [draft, setDraft] = useState<ShiftDraft | null>(null);
  const lastDay = timesheetQuery.data && listEnterableDays(timesheetQuery.data, today).at(-1);
  const isTodayMissing =
    lastDay?.workDate === today &&
    !timesheetQuery.data?.timeEntries.some(({ workDate }) => workDate === today);

  return (
    <Screen
      title={t('title')}
      footer={
        lastDay && (
          <Button label={t(isTodayMissing ? 'enterToday' : 'add')} onPress={() => setDraft({})} />
        )
      }
    >
      <TimesheetView {...navigation} query={timesheetQuery}>
        {(timesheet) => (
          <>
            <WeekCard timesheet={timesheet} onOpenDraft={setDraft} />
            <AvailableAdvanceLink weekStart={timesheet.weekStart} />
            <MonthlySummaryLink />
            {draft && (
              <TimeEntrySheet draft={draft} timesheet={timesheet} onClose={() => setDraft(null)} />
            )}
          </>
        )}
      </TimesheetView>
    </Screen>
  );
}
