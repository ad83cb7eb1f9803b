import Navigation from 'lucide-react-native/icons/navigation-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Column, Icon, Text, Touchable, useTheme } from '../../design-system';
import type { MapViewProps } from '../../services/map-view';
import { getPointsPerKm, MARKER_SIZE, projectPosition } from './map-geometry';

const RING_INTERVALS_KM = [1, 2, 5, 10, 25, 50];
const MAX_RING_INTERVAL_KM = 100;
const MIN_RING_GAP = 40;

/** The markers at their true distance and bearing, over rings around `origin`. It needs no tiles. */
export function SchematicMap({ size, region, origin, markers }: MapViewProps): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { width, height } = size;
  const pointsPerKm = getPointsPerKm(region, size);
  const intervalKm =
    RING_INTERVALS_KM.find((km) => km * pointsPerKm >= MIN_RING_GAP) ?? MAX_RING_INTERVAL_KM;
  const ringGap = intervalKm * pointsPerKm;
  const center = projectPosition(origin, region, size);
  const farthestCornerDistance = Math.hypot(
    Math.max(center.x, width - center.x),
    Math.max(center.y, height - center.y),
  );
  const ringCount = Math.floor(farthestCornerDistance / ringGap);

  return (
    <Column fill="brandSubtle" style={size}>
      <View aria-hidden>
        <Svg width={width} height={height}>
          {Array.from({ length: ringCount }, (_value, index) => (
            <Circle
              key={index}
              cx={center.x}
              cy={center.y}
              r={(ringCount - index) * ringGap}
              fill={colors.surface}
              fillOpacity={0.14}
              stroke={colors.chartBar}
              strokeOpacity={0.45}
            />
          ))}
          <Path
            d={`M0 ${center.y}H${width}M${center.x} 0V${height}`}
            stroke={colors.chartBar}
            strokeOpacity={0.45}
            strokeDasharray="2 6"
          />
        </Svg>
        <Column align="center" style={styles.compass}>
          <Icon icon={Navigation} color="brandText" size={16} />
          <Text variant="captionSmall" color="brandText" allowFontScaling={false}>
            N
          </Text>
        </Column>
      </View>
      <Text variant="captionSmall" color="brandText" allowFontScaling={false} style={styles.legend}>
        {t('schematicLegend', { intervalKm })}
      </Text>
      {markers.map(({ id, position, accessibilityLabel, content, onPress }) => {
        const { x, y } = projectPosition(position, region, size);
        // This map cannot be panned, so a clipped marker would stay unreadable.
        const isClipped =
          Math.min(x, width - x) < MARKER_SIZE.width / 2 ||
          Math.min(y, height - y) < MARKER_SIZE.height / 2;
        if (isClipped) return null;
        return (
          <Touchable
            key={id}
            aria-label={accessibilityLabel}
            hasSelectionHaptic
            onPress={onPress}
            style={{
              position: 'absolute',
              left: x - MARKER_SIZE.width / 2,
              top: y - MARKER_SIZE.height / 2,
            }}
          >
            {content}
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  compass: { position: 'absolute', top: 12, right: 16 },
  legend: { position: 'absolute', bottom: 8, left: 16 },
});
