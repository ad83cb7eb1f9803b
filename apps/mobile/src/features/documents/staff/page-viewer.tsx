import type { StoredFile } from '@relais/contracts';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, SegmentedControl } from '../../../design-system';
import { FilePreview } from '../../files/file-preview';
import { useFileActions } from '../../files/use-file-actions';

const MIN_VIEWER_HEIGHT = 400;

export function PageViewer({ files }: { files: StoredFile[] }): ReactElement | null {
  const { t } = useTranslation(['documentsStaff', 'capture']);
  const { openFile } = useFileActions();
  const [selectedFileId, setSelectedFileId] = useState(files[0]?.id);
  const file = files.find(({ id }) => id === selectedFileId);
  if (!file) return null;

  const pageOptions = files.map(({ id }, index) => ({
    value: id,
    label: t('capture:pageNumber', { number: index + 1 }),
  }));
  return (
    <Column gap={8} style={{ flexGrow: 1, flexShrink: 1, minHeight: MIN_VIEWER_HEIGHT }}>
      {files.length > 1 && (
        <SegmentedControl options={pageOptions} value={file.id} onChange={setSelectedFileId} />
      )}
      <Column isFlexible radius="card" style={{ overflow: 'hidden' }}>
        <FilePreview
          file={file}
          hasToolbar
          actions={
            <IconButton
              icon={Maximize2}
              label={t('fullScreen')}
              onPress={() => openFile(file, pageOptions[files.indexOf(file)]?.label)}
            />
          }
        />
      </Column>
    </Column>
  );
}
