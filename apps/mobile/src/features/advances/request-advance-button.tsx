import type { AdvanceEligibility } from '@relais/contracts';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../design-system';

export function RequestAdvanceButton({
  eligibility,
}: {
  eligibility: AdvanceEligibility;
}): ReactElement {
  const { t } = useTranslation('advances');
  const isDisabled = eligibility.disabledReason !== null;
  return (
    <Button
      variant="accent"
      isCompact={!isDisabled}
      icon={isDisabled ? Lock : HandCoins}
      label={t('request')}
      isDisabled={isDisabled}
      onPress={() => router.push('/advances/new')}
    />
  );
}
