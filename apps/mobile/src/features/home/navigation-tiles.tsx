import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Badge,
  Card,
  Column,
  Icon,
  Row,
  Text,
  useBadgeLabel,
  type IconComponent,
} from '../../design-system';
import { openPath } from '../../navigation/worker-tabs';

interface NavigationTile {
  label: string;
  icon: IconComponent;
  path: string;
  /** With a subtitle, the tile is left-aligned and can show `value`. */
  subtitle?: string;
  value?: string;
  badgeCount?: number;
}

function TileContent({
  label,
  icon,
  subtitle,
  value,
  badgeCount = 0,
}: NavigationTile): ReactElement {
  if (subtitle === undefined) {
    return (
      <Column gap={6} align="center">
        <Column>
          <Icon icon={icon} color="brandText" size={24} />
          <Badge count={badgeCount} style={styles.badge} />
        </Column>
        <Text variant="labelStrong">{label}</Text>
      </Column>
    );
  }
  return (
    <Column style={styles.detailedContent}>
      <Row justify="space-between" style={styles.iconRow}>
        <Icon icon={icon} color="brandText" />
        {!!value && <Text variant="titleMedium">{value}</Text>}
      </Row>
      <Text variant="labelStrong">{label}</Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Column>
  );
}

function Tile({ tile, minWidth }: { tile: NavigationTile; minWidth: number }): ReactElement {
  const label = useBadgeLabel(tile.label, tile.badgeCount ?? 0);
  return (
    <Card
      accessibilityLabel={[label, tile.value, tile.subtitle].filter(Boolean).join(', ')}
      onPress={() => openPath(tile.path)}
      style={[styles.tile, { flexBasis: minWidth }]}
    >
      <TileContent {...tile} />
    </Card>
  );
}

/** Equal tiles, as many to a line as `minWidth` allows at the user's text size. */
export function NavigationTiles({
  tiles,
  minWidth,
}: {
  tiles: NavigationTile[];
  minWidth: number;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={8} align="stretch" isWrapping>
      {tiles.map((tile) => (
        <Tile key={tile.path} tile={tile} minWidth={minWidth * Math.max(fontScale, 1)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, paddingVertical: 12, paddingHorizontal: 2 },
  detailedContent: { paddingHorizontal: 12 },
  iconRow: { minHeight: 28 },
  badge: { position: 'absolute', top: -6, left: 17 },
});
