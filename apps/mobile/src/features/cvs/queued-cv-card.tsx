import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Row, Text } from '../../design-system';
import type { QueueItem } from '../../offline/queue-item';
import { QueueItemActions } from '../../offline/queue-item-actions';
import { QueueStatusChip } from '../../offline/queue-status-chip';

export function QueuedCvCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation('cvs');
  const importedFile = item.files.find(({ contentType }) => !contentType.startsWith('image/'));
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={FileUp} tone="neutral" />
        <Column gap={4} isFlexible>
          <Text variant="bodyStrong">{importedFile?.fileName ?? t('photographedCv')}</Text>
          <QueueStatusChip item={item} />
        </Column>
      </Row>
      <QueueItemActions item={item} />
    </Card>
  );
}
