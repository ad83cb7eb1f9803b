import { useLocalSearchParams } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../api';
import {
  Banner,
  Button,
  ConfirmationSheet,
  ListSkeleton,
  QueryView,
  Screen,
} from '../../design-system';
import { AdvanceDatesCard, AdvanceProgressCard } from './advance-cards';

const STATUS_TONES = {
  requested: 'info',
  approved: 'success',
  paid: 'success',
  refused: 'danger',
  cancelled: 'info',
} as const;

export function AdvanceScreen(): ReactElement {
  const { t } = useTranslation('advances');
  const { id } = useLocalSearchParams<{ id: string }>();
  const advanceQuery = useApiQuery('getAdvance', { params: { id } });
  const cancelAdvance = useApiMutation('cancelAdvance');
  const [isCancelling, setIsCancelling] = useState(false);

  return (
    <Screen
      title={t('yourAdvance')}
      footer={
        advanceQuery.data?.status === 'requested' && (
          <Button variant="dangerText" label={t('cancel')} onPress={() => setIsCancelling(true)} />
        )
      }
    >
      <QueryView query={advanceQuery} skeleton={<ListSkeleton heroHeight={140} rowCount={2} />}>
        {(advance) => (
          <>
            <AdvanceProgressCard advance={advance} />
            <Banner
              tone={STATUS_TONES[advance.status]}
              message={t(`explanations.${advance.status}`, { reason: advance.refuseReason })}
            />
            <AdvanceDatesCard advance={advance} />
          </>
        )}
      </QueryView>
      <ConfirmationSheet
        isOpen={isCancelling}
        icon={Undo2}
        title={t('cancelTitle')}
        message={t('cancelMessage')}
        confirmLabel={t('confirmCancellation')}
        cancelLabel={t('keep')}
        onConfirm={() => cancelAdvance.mutateAsync({ params: { id } })}
        onClose={() => setIsCancelling(false)}
      />
    </Screen>
  );
}
