import type { AdvanceReview } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Section } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { LimitWarnings } from '../../time-entries/limit-warnings';
import { StaffTimeEntryList } from '../../time-entries/staff/staff-time-entry-list';

export function CoverageBanner({ review }: { review: AdvanceReview }): ReactElement {
  const { t } = useTranslation('advancesStaff');
  const { formatWholeEuros } = useFormats();
  const { amountCents, approvableCents } = review;
  const { eligibleMaxCents } = review.calculation;
  if (amountCents <= approvableCents) return <Banner tone="success" message={t('covered')} />;
  if (amountCents <= eligibleMaxCents)
    return (
      <Banner
        tone="info"
        message={t(approvableCents > 0 ? 'needsHours' : 'needsFirstHours', {
          amount: formatWholeEuros(approvableCents),
        })}
      />
    );
  return (
    <Banner
      tone="danger"
      message={t('notCovered', { amount: formatWholeEuros(eligibleMaxCents) })}
    />
  );
}

export function WeekHoursSection({
  review: { timesheet },
}: {
  review: AdvanceReview;
}): ReactElement {
  const { t } = useTranslation('advancesStaff');
  const { formatDuration } = useFormats();
  return (
    <Section title={t('hours')} accessory={formatDuration(timesheet.workedMinutes)}>
      <LimitWarnings timeEntries={timesheet.timeEntries} />
      <StaffTimeEntryList timesheet={timesheet} />
    </Section>
  );
}
