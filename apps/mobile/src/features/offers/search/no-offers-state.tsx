import type { OfferSearchResult } from '@relais/contracts';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../design-system';
import { useOfferTexts } from '../use-offer-texts';

interface NoOffersStateProps {
  result: OfferSearchResult | undefined;
  onWiden: (radiusKm: number) => void;
  onEdit: () => void;
  onReset: () => void;
  onCreateAlert?: () => void;
}

export function NoOffersState({
  result,
  onWiden,
  onEdit,
  onReset,
  onCreateAlert,
}: NoOffersStateProps): ReactElement {
  const { t } = useTranslation('offers', { keyPrefix: 'empty' });
  const { getCountValues } = useOfferTexts();
  const alertButton = onCreateAlert && (
    <Button variant="tonal" icon={BellPlus} label={t('createAlert')} onPress={onCreateAlert} />
  );

  if (!result?.widerSearch) {
    return (
      <EmptyState
        illustration="emptyOffers"
        title={t('noMatchTitle')}
        message={t('noMatchMessage')}
      >
        <Button label={t('edit')} onPress={onEdit} />
        {alertButton}
        <Button variant="text" label={t('reset')} onPress={onReset} />
      </EmptyState>
    );
  }

  const { radiusKm, offerCount } = result.widerSearch;
  return (
    <EmptyState
      illustration="emptyOffers"
      title={t('title', { radiusKm: result.radiusKm })}
      message={t('wider', { ...getCountValues(offerCount), radiusKm })}
    >
      <Button label={t('widen', { radiusKm })} onPress={() => onWiden(radiusKm)} />
      {alertButton}
      <Button variant="text" label={t('edit')} onPress={onEdit} />
    </EmptyState>
  );
}
