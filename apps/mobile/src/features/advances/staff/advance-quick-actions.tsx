import { formatFullName, type AdvanceReview, type StaffAdvance } from '@relais/contracts';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../../api';
import {
  BottomSheet,
  Button,
  ErrorBanner,
  IconButton,
  QueryFallback,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { RefusalSheet } from '../../time-entries/staff/refusal-sheet';
import { CoverageBanner, WeekHoursSection } from './advance-coverage';
import { useAdvanceApproval } from './use-advance-approval';

function ApprovalForm({ review }: { review: AdvanceReview }): ReactElement {
  const approval = useAdvanceApproval(review);
  return (
    <>
      <CoverageBanner review={review} />
      <WeekHoursSection review={review} />
      <ErrorBanner error={approval.error} />
      <Button {...approval.buttonProps} />
    </>
  );
}

function ApprovalSheetContent({ id }: { id: string }): ReactElement {
  const reviewQuery = useApiQuery('getAdvanceReview', { params: { id } });
  return reviewQuery.data ? (
    <ApprovalForm review={reviewQuery.data} />
  ) : (
    <QueryFallback query={reviewQuery} />
  );
}

/** Decides a requested advance from its row. Approval first shows the hours that cover it. */
export function AdvanceQuickActions({
  advance: { id, user, amountCents },
}: {
  advance: StaffAdvance;
}): ReactElement {
  const { t } = useTranslation('advancesStaff');
  const { formatWholeEuros } = useFormats();
  const refusal = useApiMutation('refuseAdvance');
  const [openSheet, setOpenSheet] = useState<'approval' | 'refusal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const summary = `${formatFullName(user)} · ${formatWholeEuros(amountCents)}`;

  return (
    <>
      <IconButton
        icon={X}
        label={`${t('refuse')}, ${summary}`}
        onPress={() => setOpenSheet('refusal')}
      />
      <Button
        variant="tonal"
        isCompact
        label={t('approveShort')}
        accessibilityLabel={`${t('approveShort')}, ${summary}`}
        onPress={() => setOpenSheet('approval')}
      />
      <BottomSheet isOpen={openSheet === 'approval'} title={summary} onClose={closeSheet}>
        <ApprovalSheetContent id={id} />
      </BottomSheet>
      {openSheet === 'refusal' && (
        <RefusalSheet
          title={t('refuseTitle')}
          onSubmit={(reason) => refusal.mutateAsync({ params: { id }, body: { reason } })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
