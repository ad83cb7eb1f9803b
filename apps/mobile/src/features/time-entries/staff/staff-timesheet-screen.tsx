import { formatFullName } from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../api';
import { Screen } from '../../../design-system';
import { ExcessBanner } from '../../advances/staff/excess-banner';
import { PersonLinkButton } from '../../people/staff/person-link-button';
import { TimesheetView } from '../timesheet-view';
import { useWeekNavigation } from '../use-week-navigation';
import { StaffTimeEntryList } from './staff-time-entry-list';
import { TimesheetActions } from './timesheet-actions';

/** `id` is a user id, optionally followed by an underscore and a date of the week to show. */
export function StaffTimesheetDetail({
  id,
  headerVariant,
}: {
  id: string;
  headerVariant?: 'pane';
}): ReactElement {
  const { t } = useTranslation('timeEntriesStaff');
  const [userId = '', linkedDate] = id.split('_');
  const navigation = useWeekNavigation(linkedDate);
  const { weekStart } = navigation;
  const timesheetQuery = useApiQuery('getStaffTimesheet', {
    params: { id: userId },
    query: { weekStart },
  });
  const advancesQuery = useApiQuery('listStaffAdvances', { query: { userId, weekStart } });
  const timesheet = timesheetQuery.data;

  return (
    <Screen
      headerVariant={headerVariant}
      title={timesheet ? formatFullName(timesheet.user) : t('title')}
      subtitle={timesheet?.assignments
        .map(({ jobTitle, clientName }) => `${jobTitle} · ${clientName}`)
        .join(', ')}
      actions={<PersonLinkButton userId={userId} />}
      footer={timesheet && <TimesheetActions key={weekStart} timesheet={timesheet} />}
    >
      <TimesheetView {...navigation} query={timesheetQuery}>
        {(loadedTimesheet) => (
          <>
            <ExcessBanner excessCents={advancesQuery.data?.items[0]?.excessCents ?? 0} />
            <StaffTimeEntryList timesheet={loadedTimesheet} />
          </>
        )}
      </TimesheetView>
    </Screen>
  );
}

export function StaffTimesheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StaffTimesheetDetail id={id} />;
}
