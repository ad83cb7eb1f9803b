import { formatFullName, OPEN_ADVANCE_STATUSES, type AdvanceReview } from '@relais/contracts';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import {
  Button,
  ConfirmationSheet,
  ErrorBanner,
  Row,
  Screen,
  type ScreenProps,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { PersonLinkButton } from '../../people/staff/person-link-button';
import { RefusalSheet } from '../../time-entries/staff/refusal-sheet';
import { useAdvanceApproval } from './use-advance-approval';

/** The header and the decisions around an advance's review. */
export function AdvanceDecisionScreen({
  review,
  children,
  ...screenProps
}: ScreenProps & { review: AdvanceReview }): ReactElement {
  const { t } = useTranslation('advancesStaff');
  const { formatWholeEuros } = useFormats();
  const [openSheet, setOpenSheet] = useState<'refusal' | 'payment' | null>(null);
  const approval = useAdvanceApproval(review);
  const refusal = useApiMutation('refuseAdvance');
  const payment = useApiMutation('markAdvancePaid');
  const { status, amountCents, user } = review;
  const params = { id: review.id };
  const amount = formatWholeEuros(amountCents);
  const name = formatFullName(user);

  const footer = (OPEN_ADVANCE_STATUSES.includes(status) || approval.error) && (
    <>
      <ErrorBanner error={approval.error} />
      {status === 'requested' && (
        <Row gap={8} isWrapping>
          <Button
            variant="outline"
            isFlexible
            icon={X}
            label={t('refuse')}
            onPress={() => setOpenSheet('refusal')}
          />
          <Button isFlexible {...approval.buttonProps} />
        </Row>
      )}
      {status === 'approved' && (
        <Button icon={HandCoins} label={t('markPaid')} onPress={() => setOpenSheet('payment')} />
      )}
    </>
  );
  return (
    <Screen
      {...screenProps}
      title={name}
      subtitle={t('title')}
      actions={<PersonLinkButton userId={user.id} />}
      footer={footer}
    >
      {children}
      {openSheet === 'refusal' && (
        <RefusalSheet
          title={t('refuseTitle')}
          onSubmit={(reason) => refusal.mutateAsync({ params, body: { reason } })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <ConfirmationSheet
        isOpen={openSheet === 'payment'}
        isDestructive={false}
        icon={HandCoins}
        title={t('markPaidTitle')}
        message={t('markPaidMessage', { amount, name })}
        confirmLabel={t('confirmPayment')}
        onConfirm={() => payment.mutateAsync({ params })}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
