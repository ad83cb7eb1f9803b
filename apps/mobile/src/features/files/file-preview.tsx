import { CONTENT_TYPES } from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image } from 'react-native';

import { Column, EmptyState, QueryFallback, ScreenScrollView, useTheme } from '../../design-system';
import { useServices } from '../../runtime/use-services';
import type { SharedFile } from '../../services/file-services';
import { useLocalFile, type FileDescriptor } from './use-local-file';

export function LocalFilePreview({ file }: { file: SharedFile }): ReactElement {
  const { t } = useTranslation('files');
  const { PdfView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed)
    return (
      <EmptyState
        illustration="error"
        title={t('previewFailedTitle')}
        message={t('previewFailedMessage')}
      />
    );
  if (file.contentType === CONTENT_TYPES.pdf)
    return <PdfView uri={file.uri} onError={() => setHasFailed(true)} />;
  return (
    <Image
      alt={file.fileName}
      source={{ uri: file.uri }}
      resizeMode="contain"
      onError={() => setHasFailed(true)}
      style={{ flex: 1 }}
    />
  );
}

/** Downloads a PDF or an image and shows it in the space of its parent. */
export function FilePreview({ file }: { file: FileDescriptor }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fileQuery = useLocalFile(file);
  const spinner = (
    <ActivityIndicator
      aria-busy
      aria-label={t('loading')}
      size="large"
      color={colors.brandText}
      style={{ flex: 1 }}
    />
  );
  return (
    <Column isFlexible fill="surfaceMuted">
      {fileQuery.data ? (
        <LocalFilePreview key={fileQuery.data.uri} file={fileQuery.data} />
      ) : (
        <ScreenScrollView>
          <QueryFallback query={fileQuery} skeleton={spinner} />
        </ScreenScrollView>
      )}
    </Column>
  );
}
