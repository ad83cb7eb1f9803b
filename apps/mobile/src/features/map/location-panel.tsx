import type { MapLocation, OfferMap, OfferSearch } from '@relais/contracts';
import { FlashList } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../api';
import {
  Banner,
  Column,
  IconTile,
  CardSegment,
  ListRow,
  QueryList,
  SCREEN_CONTENT_STYLE,
  SCREEN_MARGIN,
  Section,
  StatusChip,
  TextLink,
  useRefreshControl,
} from '../../design-system';
import { navigateBack } from '../../navigation/navigate-back';
import { OfferListSkeleton, renderOfferCard } from '../offers/offer-card';
import type { Cluster } from './map-geometry';
import { useClusterTexts } from './use-cluster-texts';

export interface MapSelection {
  cluster?: Cluster<MapLocation>;
  commune?: MapLocation;
}

interface LocationPanelProps {
  offerMap: OfferMap;
  search: OfferSearch;
  selection: MapSelection;
  onSelect: (location: MapLocation) => void;
  onClear: () => void;
  onRefresh: () => Promise<unknown>;
}

function NoOffersBanner(): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Banner
      tone="info"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      onPress={navigateBack}
    />
  );
}

function LocationRow({
  location,
  onPress,
}: {
  location: MapLocation;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('map');
  const { formatName, formatOfferCount } = useClusterTexts();
  const { kind, distanceKm } = location;
  return (
    <ListRow
      title={formatName([location])}
      subtitle={distanceKm > 0 ? t('distance', { distanceKm }) : t('center')}
      leading={
        kind === 'branch' ? (
          <IconTile icon={Store} tone="accent" size="small" />
        ) : (
          <IconTile icon={MapPin} size="small" />
        )
      }
      trailing={
        kind === 'commune' && <StatusChip tone="brand" label={formatOfferCount([location])} />
      }
      onPress={onPress}
    />
  );
}

function CommuneOffers({ code, search }: { code: string; search: OfferSearch }): ReactElement {
  const offersQuery = useApiListQuery(
    'listCommuneOffers',
    { params: { code }, query: search },
    { isTransient: true },
  );
  return (
    <QueryList
      query={offersQuery}
      renderItem={renderOfferCard}
      skeleton={<OfferListSkeleton />}
      emptyState={<NoOffersBanner />}
    />
  );
}

/** Lists every location, the locations of the selected marker, or the offers of one commune. */
export function LocationPanel({
  offerMap: { communes, branches },
  search,
  selection: { cluster, commune },
  onSelect,
  onClear,
  onRefresh,
}: LocationPanelProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { formatName, formatOfferCount } = useClusterTexts();
  const refreshControl = useRefreshControl(onRefresh);
  const selection: Cluster<MapLocation> | undefined = commune ? [commune] : cluster;
  // The nearest branch leads the list; the others must not push the offers out of sight.
  const locations = cluster ?? [...branches.slice(0, 1), ...communes, ...branches.slice(1)];
  return (
    <>
      <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 6 }}>
        {selection && (
          <Section
            title={formatName(selection)}
            accessory={<TextLink label={t('common:seeAll')} onPress={onClear} />}
          />
        )}
        {!selection && communes.length > 0 && (
          <Section
            title={formatOfferCount(communes)}
            accessory={t('cityCount', { count: communes.length })}
          />
        )}
        {!selection && communes.length === 0 && <NoOffersBanner />}
      </Column>
      {commune ? (
        <CommuneOffers key={commune.id} code={commune.id} search={search} />
      ) : (
        <FlashList
          key={cluster?.[0].id}
          data={locations}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === locations.length - 1}>
              <LocationRow location={item} onPress={() => onSelect(item)} />
            </CardSegment>
          )}
          refreshControl={refreshControl}
          contentContainerStyle={SCREEN_CONTENT_STYLE}
        />
      )}
    </>
  );
}
