import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Screen } from '../../design-system';
import { FilePreview } from './file-preview';
import { useFileActions } from './use-file-actions';
import { useLocalFile, type FileDescriptor } from './use-local-file';

export function FileViewer({
  file,
  title = file.fileName,
}: {
  file: FileDescriptor;
  title?: string;
}): ReactElement {
  const { t } = useTranslation('files');
  const { saveFile, shareFile } = useFileActions();
  const footer = useLocalFile(file).isSuccess && (
    <Row gap={8}>
      <Button
        variant="outline"
        isFlexible
        icon={Download}
        label={t('download')}
        onPress={() => saveFile(file)}
      />
      <Button isFlexible icon={Share} label={t('share')} onPress={() => shareFile(file)} />
    </Row>
  );
  return (
    <Screen isWide headerVariant="modal" title={title} footer={footer}>
      <FilePreview file={file} hasToolbar={file.contentType.startsWith('image/')} />
    </Screen>
  );
}

export function FileViewerScreen(): ReactElement {
  const {
    id,
    fileName = '',
    contentType = '',
    title,
  } = useLocalSearchParams<{
    id: string;
    fileName?: string;
    contentType?: string;
    title?: string;
  }>();
  return <FileViewer file={{ id, fileName, contentType }} title={title} />;
}
