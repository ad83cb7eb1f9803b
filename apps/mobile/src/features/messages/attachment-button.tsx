import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../design-system';
import type { LocalFile } from '../../services/file-services';
import { ImportSourceSheet } from '../capture/import-source-sheet';
import { useFileImport } from '../capture/use-file-import';

export function AttachmentButton({
  onAttach,
}: {
  onAttach: (file: LocalFile) => void;
}): ReactElement {
  const { t } = useTranslation('messages');
  const importFiles = useFileImport('attachment');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Paperclip} label={t('attach')} onPress={() => setIsOpen(true)} />
      <ImportSourceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={async (source) => {
          const [file] = await importFiles(source);
          if (file) onAttach(file);
          return file !== undefined;
        }}
      />
    </>
  );
}
