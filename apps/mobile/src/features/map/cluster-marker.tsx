import type { MapLocation } from '@relais/contracts';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text, useTheme } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { MARKER_SIZE, type Cluster } from './map-geometry';
import { sumOfferCounts } from './use-cluster-texts';

/** Its size is fixed, so its text does not scale; the list under the map repeats it. */
export function ClusterMarker({
  cluster,
  isSelected,
}: {
  cluster: Cluster<MapLocation>;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { formatNumber } = useFormats();
  const offerCount = sumOfferCounts(cluster);
  const foreground = isSelected ? 'onAccent' : 'onBrand';
  return (
    // Android sizes a marker from its child view, which layout flattening would otherwise remove.
    <Column collapsable={false} gap={2} align="center" style={MARKER_SIZE}>
      <Row
        gap={4}
        justify="center"
        radius="full"
        fill={isSelected ? 'accent' : 'brand'}
        style={[styles.bubble, { borderColor: colors[foreground] }]}
      >
        {cluster.some(({ kind }) => kind === 'branch') && (
          <Icon icon={Store} color={isSelected ? 'onAccent' : 'accent'} size={16} />
        )}
        {offerCount > 0 && (
          <Text variant="labelStrong" color={foreground} allowFontScaling={false}>
            {formatNumber(offerCount)}
          </Text>
        )}
      </Row>
      <Column fill="surface" radius="statusChip" style={styles.label}>
        <Text variant="captionSmall" numberOfLines={1} allowFontScaling={false}>
          {offerCount > 0 ? cluster[0].name : t('branch')}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { height: 32, minWidth: 32, paddingHorizontal: 8, borderWidth: 2 },
  label: { maxWidth: '100%', paddingHorizontal: 4, paddingVertical: 1 },
});
