import { buildRequestPath, type OfferSearch } from '@relais/contracts';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../design-system';
import { useFeatureFlag } from '../config/use-app-config';

export function MapButton({ search }: { search: OfferSearch }): ReactElement | null {
  const { t } = useTranslation('map');
  if (!useFeatureFlag('map_view')) return null;
  return (
    <IconButton
      icon={MapIcon}
      label={t('title')}
      onPress={() => router.push(buildRequestPath({ path: '/map' }, { query: search }))}
    />
  );
}
