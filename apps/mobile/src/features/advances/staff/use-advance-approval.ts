import { listSubmittedTimeEntryIds, type AdvanceReview } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import type { ButtonProps } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';

/** The button that approves an advance, with the submitted hours that its amount needs. */
export function useAdvanceApproval(review: AdvanceReview): {
  buttonProps: ButtonProps;
  error: Error | null;
} {
  const { t } = useTranslation('advancesStaff');
  const { formatWholeEuros } = useFormats();
  const approval = useApiMutation('approveAdvance');
  const { id, amountCents, approvableCents, timesheet, calculation } = review;
  const timeEntryIds =
    amountCents > approvableCents ? listSubmittedTimeEntryIds(timesheet.timeEntries) : [];
  return {
    error: approval.error,
    buttonProps: {
      icon: timeEntryIds.length > 0 ? undefined : Check,
      label:
        timeEntryIds.length > 0
          ? t('approveWithHours')
          : t('approve', { amount: formatWholeEuros(amountCents) }),
      isDisabled: amountCents > calculation.eligibleMaxCents,
      isLoading: approval.isPending,
      onPress: () => approval.mutate({ params: { id }, body: { timeEntryIds } }),
    },
  };
}
