import { capitalizeText, getWeekPeriod, type Advance } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailRow, Divider, SuccessScreen } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { openPath } from '../../navigation/worker-tabs';
import { useAssignmentFormats } from '../assignments/use-assignment-formats';
import { AdvanceAmount } from './advance-cards';

export function AdvanceSentScreen({ advance }: { advance: Advance }): ReactElement {
  const { t } = useTranslation(['advances', 'common']);
  const { formatDayAndTime } = useFormats();
  const { formatPeriod } = useAssignmentFormats();
  return (
    <SuccessScreen
      title={t('sentTitle')}
      message={t('explanations.requested')}
      actions={
        <>
          <Button
            variant="accent"
            label={t('track')}
            onPress={() => router.replace(`/advances/${advance.id}`)}
          />
          <Button variant="onBrand" label={t('common:backToHome')} onPress={() => openPath('/')} />
        </>
      }
    >
      <AdvanceAmount isOnBrand advance={advance} label={t('yourAdvance')} />
      <Divider color="brand" />
      <DetailRow
        isOnBrand
        label={t('details.createdAt')}
        value={capitalizeText(formatDayAndTime(advance.createdAt))}
      />
      <DetailRow
        isOnBrand
        label={t('details.week')}
        value={formatPeriod(getWeekPeriod(advance.weekStart))}
      />
    </SuccessScreen>
  );
}
