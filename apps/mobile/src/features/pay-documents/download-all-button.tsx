import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner } from '../../design-system';
import { useApiClient } from '../../runtime/use-services';
import { useShareDownload } from '../files/use-share-download';

export function DownloadAllButton(): ReactElement {
  const { t } = useTranslation('payDocuments');
  const download = useShareDownload(useApiClient().downloadPayDocuments);
  return (
    <>
      <ErrorBanner error={download.error} />
      <Button
        variant="tonal"
        icon={FolderDown}
        label={t('downloadAll')}
        isLoading={download.isPending}
        onPress={download.mutate}
      />
    </>
  );
}
