import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../design-system';
import { OfferSearchScreen } from './offer-search-screen';

export function OfferListScreen(): ReactElement {
  const { t } = useTranslation(['offers', 'savedOffers']);
  return (
    <OfferSearchScreen
      title={t('title')}
      headerVariant="root"
      actions={
        <IconButton
          icon={Heart}
          label={t('savedOffers:title')}
          onPress={() => router.push('/saved')}
        />
      }
    />
  );
}
