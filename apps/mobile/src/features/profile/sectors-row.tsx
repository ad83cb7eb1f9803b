import type { Sector } from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ListRow, Row } from '../../design-system';
import { SectorGrid } from '../offers/sectors/sector-grid';
import { SectorTile } from '../offers/sectors/sector-tile';

export function SectorsRow({
  value,
  onChange,
}: {
  value: Sector[];
  onChange: (sectors: Sector[]) => void;
}): ReactElement {
  const { t } = useTranslation(['profile', 'sectors', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const tiles = value
    .slice(0, 2)
    .map((sector) => <SectorTile key={sector} sector={sector} size="small" />);

  return (
    <>
      <ListRow
        title={t('sectors.title')}
        subtitle={value.map((sector) => t(`sectors:${sector}`)).join(', ') || t('sectors.all')}
        trailing={<Row gap={4}>{tiles}</Row>}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        title={t('sectors.title')}
        onClose={closeSheet}
        footer={<Button label={t('common:confirm')} onPress={closeSheet} />}
      >
        <SectorGrid value={value} onChange={onChange} />
      </BottomSheet>
    </>
  );
}
