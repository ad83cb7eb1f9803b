import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Column, QueryFallback, ScreenScrollView, useTheme } from '../../design-system';
import { LocalFilePreview, type PreviewToolbarProps } from './local-file-preview';
import { useLocalFile, type FileDescriptor } from './use-local-file';

/** Downloads a PDF or an image and shows it in the space of its parent. */
export function FilePreview({
  file,
  ...toolbarProps
}: { file: FileDescriptor } & PreviewToolbarProps): ReactElement {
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
        <LocalFilePreview key={fileQuery.data.uri} file={fileQuery.data} {...toolbarProps} />
      ) : (
        <ScreenScrollView>
          <QueryFallback query={fileQuery} skeleton={spinner} />
        </ScreenScrollView>
      )}
    </Column>
  );
}
