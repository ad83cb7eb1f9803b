import FileX from 'lucide-react-native/icons/file-x';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  BottomSheet,
  Button,
  Column,
  IconTile,
  ListRow,
  ProgressBar,
  Text,
  type ButtonProps,
} from '../../../design-system';
import { useErrorTexts } from '../../../i18n/use-error-texts';
import { usePdfUploads } from './use-pdf-uploads';

const MAX_LISTED_FAILURE_COUNT = 50;

interface PdfUploadButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'isCompact'> {
  onUploaded: (fileIds: string[]) => Promise<unknown>;
}

/** Picks and uploads PDFs. Staff decide whether to continue without those that fail. */
export function PdfUploadButton({
  onUploaded,
  ...buttonProps
}: PdfUploadButtonProps): ReactElement {
  const { t } = useTranslation(['payImportsStaff', 'common']);
  const { translateError } = useErrorTexts();
  const { uploads, progress, isPending, errorMessage, pickFiles, sendFiles, clearFiles } =
    usePdfUploads(onUploaded);

  if (isPending && uploads.length > 0) {
    const label = t('uploading', {
      position: Math.min(Math.floor(progress) + 1, uploads.length),
      total: uploads.length,
    });
    return (
      <Column gap={8} justify="center" style={{ minHeight: 56 }}>
        <Text variant="labelStrong" align="center">
          {label}
        </Text>
        <ProgressBar label={label} fraction={progress / uploads.length} />
      </Column>
    );
  }

  const sentUploads = uploads.filter(({ isSent }) => isSent);
  const failedUploads = uploads.filter(({ isSent }) => !isSent);
  const hasFailures = failedUploads.length > 0;
  const errorBanner = !!errorMessage && <Banner tone="danger" message={errorMessage} />;
  const footer = (
    <>
      {hasFailures && sentUploads.length > 0 && (
        <Button
          label={t('continueWith', { count: sentUploads.length })}
          onPress={() => sendFiles(sentUploads)}
        />
      )}
      <Button variant="outline" label={t('common:retry')} onPress={() => sendFiles(uploads)} />
    </>
  );
  return (
    <Column gap={8}>
      {uploads.length === 0 && errorBanner}
      <Button icon={Upload} onPress={pickFiles} {...buttonProps} />
      <BottomSheet
        isOpen={uploads.length > 0 && (!!errorMessage || failedUploads.some(({ error }) => error))}
        title={hasFailures ? t('refusedFiles', { count: failedUploads.length }) : t('title')}
        footer={footer}
        onClose={clearFiles}
      >
        {errorBanner}
        {failedUploads.slice(0, MAX_LISTED_FAILURE_COUNT).map(({ id, fileName, error }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={FileX} tone="danger" size="small" />}
            title={fileName}
            subtitle={translateError(error)}
          />
        ))}
      </BottomSheet>
    </Column>
  );
}
