import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToasts } from '../../design-system';
import { useServices } from '../../runtime/use-services';
import { canPreviewFile, useFileDownloader, type FileDescriptor } from './use-local-file';

interface FileActions {
  /** Opens a PDF or an image in the viewer, and any other file in the share sheet. */
  openFile: (file: FileDescriptor, title?: string) => void;
  saveFile: (file: FileDescriptor) => void;
  shareFile: (file: FileDescriptor) => void;
}

export function useFileActions(): FileActions {
  const { t } = useTranslation('files');
  const { sharing } = useServices();
  const { showSuccess, showError } = useToasts();
  const downloadFile = useFileDownloader();

  function shareFile(file: FileDescriptor): void {
    downloadFile(file)
      .then((localFile) => sharing.shareFile(localFile))
      .catch(showError);
  }

  function saveFile(file: FileDescriptor): void {
    downloadFile(file)
      .then((localFile) => sharing.saveFile(localFile))
      .then((isSaved) => isSaved && showSuccess(t('saved')))
      .catch(showError);
  }

  function openFile(file: FileDescriptor, title = file.fileName): void {
    const { id, fileName, contentType } = file;
    if (canPreviewFile(file))
      router.push({ pathname: '/files/[id]', params: { id, fileName, contentType, title } });
    else shareFile(file);
  }

  return { openFile, saveFile, shareFile };
}
