import { DEFAULT_RADIUS_KM } from '@relais/contracts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Column,
  FIELD_CONTENT_STYLE,
  FieldFrame,
  Icon,
  RadiusSlider,
  Row,
  Section,
  Text,
  TextLink,
  Touchable,
} from '../../../design-system';
import { useServices } from '../../../runtime/use-services';
import { CommuneSheet } from '../../communes/commune-sheet';
import { useNearMe } from './use-near-me';
import { useSearchArea, type OfferFiltersProps } from './use-offer-search';

export function AreaFilter({ filters, onChange }: OfferFiltersProps): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const { links } = useServices();
  const [isChoosingCommune, setIsChoosingCommune] = useState(false);
  const { originName = t('common:choose'), radiusKm = DEFAULT_RADIUS_KM } = useSearchArea(filters);
  const nearMe = useNearMe((position) =>
    onChange({ ...filters, position, commune: undefined, sort: 'distance' }),
  );

  return (
    <Section
      isCompact
      title={t('filters.area')}
      accessory={
        <Text variant="titleMedium">{t('common:kilometers', { distance: radiusKm })}</Text>
      }
    >
      <FieldFrame>
        <Touchable
          aria-label={`${t('filters.city')}, ${originName}`}
          onPress={() => setIsChoosingCommune(true)}
          style={FIELD_CONTENT_STYLE}
        >
          <Row gap={8}>
            <Icon icon={MapPin} color="textSecondary" />
            <Text variant="input">{originName}</Text>
          </Row>
        </Touchable>
        {nearMe.isAvailable && (
          <Column style={{ paddingRight: 14, maxWidth: '50%' }}>
            <TextLink
              icon={LocateFixed}
              label={t(nearMe.isLocating ? 'filters.locating' : 'filters.nearMe')}
              onPress={nearMe.requestPosition}
            />
          </Column>
        )}
      </FieldFrame>
      {nearMe.hasFailed && (
        <Banner
          tone="info"
          title={t('filters.locationDeniedTitle')}
          message={t('filters.locationDeniedMessage')}
          onPress={() => void links.openSystemSettings()}
        />
      )}
      <RadiusSlider
        label={t('filters.radius')}
        radiusKm={radiusKm}
        onChange={(newRadiusKm) => onChange({ ...filters, radiusKm: newRadiusKm })}
      />
      <CommuneSheet
        isOpen={isChoosingCommune}
        onClose={() => setIsChoosingCommune(false)}
        onSelect={(commune) => onChange({ ...filters, commune, position: undefined })}
      />
    </Section>
  );
}
