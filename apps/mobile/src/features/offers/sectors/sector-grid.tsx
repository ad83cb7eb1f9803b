import { SECTORS, type Sector } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Icon, RADII, Row, Text, Touchable, useTheme } from '../../../design-system';
import { SectorTile } from './sector-tile';

const MIN_THREE_COLUMN_WIDTH = 360;

interface SectorGridProps {
  /** The sectors to show; all by default. */
  sectors?: readonly Sector[];
  value: Sector[];
  onChange: (sectors: Sector[]) => void;
}

export function SectorGrid({ sectors = SECTORS, value, onChange }: SectorGridProps): ReactElement {
  const { t } = useTranslation('sectors');
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= MIN_THREE_COLUMN_WIDTH ? '33.33%' : '50%';

  return (
    <Row isWrapping align="stretch" style={styles.grid}>
      {sectors.map((sector) => {
        const isSelected = value.includes(sector);
        return (
          <Column key={sector} padding={4} style={{ width: cellWidth }}>
            <Touchable
              role="checkbox"
              aria-checked={isSelected}
              hasSelectionHaptic
              onPress={() =>
                onChange(
                  isSelected
                    ? value.filter((otherSector) => otherSector !== sector)
                    : [...value, sector],
                )
              }
              style={[
                styles.tile,
                isSelected && styles.selectedTile,
                { borderColor: isSelected ? colors.primary : colors.border },
              ]}
            >
              <SectorTile sector={sector} size="small" />
              <Text variant="labelStrong" align="center" maxFontSizeMultiplier={1.4}>
                {t(sector)}
              </Text>
              {isSelected && (
                <Column fill="primary" radius="full" style={styles.checkMark}>
                  <Icon icon={Check} color="onPrimary" size={14} />
                </Column>
              )}
            </Touchable>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -4 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 9,
    paddingHorizontal: 1,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  selectedTile: { paddingVertical: 8, paddingHorizontal: 0, borderWidth: 2 },
  checkMark: { position: 'absolute', top: 6, right: 6, padding: 3 },
});
