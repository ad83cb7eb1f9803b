import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToasts } from '../../../design-system';
import { useApiClient } from '../../../runtime/use-services';
import { useShareDownload } from '../../files/use-share-download';

export function TemplateButton(): ReactElement {
  const { t } = useTranslation('timeEntryImportsStaff');
  const { showError } = useToasts();
  const apiClient = useApiClient();
  const download = useShareDownload(() => apiClient.downloadTimeEntryTemplate());
  return (
    <Button
      variant="tonal"
      isCompact
      icon={Download}
      label={t('template')}
      isLoading={download.isPending}
      onPress={() => download.mutate(undefined, { onError: showError })}
    />
  );
}
