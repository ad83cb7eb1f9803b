import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, useToasts } from '../../design-system';
import { useApiClient } from '../../runtime/use-services';
import { useShareDownload } from '../files/use-share-download';

export function DataExportRow(): ReactElement {
  const { t } = useTranslation('personalData', { keyPrefix: 'export' });
  const { showError } = useToasts();
  const download = useShareDownload(useApiClient().exportPersonalData);

  function exportData(): void {
    if (!download.isPending) download.mutate(undefined, { onError: showError });
  }

  return (
    <ListRow
      icon={Download}
      title={t('action')}
      subtitle={t(download.isPending ? 'pending' : 'hint')}
      onPress={exportData}
    />
  );
}
