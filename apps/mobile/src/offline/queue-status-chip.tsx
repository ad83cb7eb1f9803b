import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../design-system';
import type { QueueItem } from './queue-item';

export function QueueStatusChip({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation('offline');
  if (item.status === 'failed')
    return <StatusChip tone="danger" icon={CircleAlert} label={t('failed')} />;
  const sendingLabel =
    item.files.length > 0
      ? t('uploading', { percent: Math.round(item.progress * 100) })
      : t('sending');
  return (
    <StatusChip
      tone="accent"
      icon={CloudUpload}
      label={item.status === 'sending' ? sendingLabel : t('waiting')}
    />
  );
}
