import type { Offer } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, DetailRow, Divider, SuccessScreen, Text } from '../../design-system';
import { openPath } from '../../navigation/worker-tabs';
import { formatWorkplace } from '../offers/format-workplace';
import { useOfferTexts } from '../offers/use-offer-texts';

export function ApplicationSentScreen({
  offer,
  applicationId,
}: {
  offer: Offer;
  applicationId: string;
}): ReactElement {
  const { t } = useTranslation(['applications', 'offers']);
  const { formatStart } = useOfferTexts();
  const actions = (
    <>
      <Button
        variant="accent"
        label={t('apply.follow')}
        onPress={() => router.replace(`/applications/${applicationId}`)}
      />
      <Button
        variant="onBrand"
        label={t('apply.backToOffers')}
        onPress={() => openPath('/offers')}
      />
    </>
  );
  return (
    <SuccessScreen
      title={t('apply.successTitle')}
      message={t('apply.successMessage')}
      actions={actions}
    >
      <Column gap={2}>
        <Text variant="titleSmall" color="onBrand">
          {offer.title}
        </Text>
        <Text color="onBrandSecondary">{formatWorkplace(offer)}</Text>
      </Column>
      <Divider color="brand" />
      <DetailRow isOnBrand label={t('offers:detail.start')} value={formatStart(offer)} />
      <DetailRow isOnBrand label={t('apply.branch')} value={offer.branch.name} />
    </SuccessScreen>
  );
}
