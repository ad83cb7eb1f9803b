import {
  addCalendarDays,
  MIN_ADVANCE_CENTS,
  type AdvanceDisabledReason,
  type AdvanceEligibility,
} from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { openPath } from '../../navigation/worker-tabs';

/** Explains why no advance can be requested, and leads to the screen that can change it. */
export function DisabledReasonBanner({
  eligibility,
}: {
  eligibility: AdvanceEligibility;
}): ReactElement | null {
  const { t } = useTranslation('advances');
  const { formatDate, formatWholeEuros } = useFormats();
  const { disabledReason, weekStart, eligibleMaxCents, openAdvance } = eligibility;
  if (!disabledReason) return null;

  const paths: Record<AdvanceDisabledReason, string> = {
    feature_disabled: '/messages',
    open_request: `/advances/${openAdvance?.id}`,
    no_assignment: '/assignments',
    no_hours: '/hours',
    cap_reached: '/hours',
    below_minimum: '/hours',
  };
  return (
    <Banner
      tone="info"
      title={t(`disabled.${disabledReason}.title`)}
      message={t(`disabled.${disabledReason}.message`, {
        nextMonday: formatDate(addCalendarDays(weekStart, 7), 'weekdayDateLong'),
        minimum: formatWholeEuros(MIN_ADVANCE_CENTS),
        maximum: formatWholeEuros(eligibleMaxCents),
      })}
      onPress={() => openPath(paths[disabledReason])}
    />
  );
}
