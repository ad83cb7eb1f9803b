import { FILE_RULES } from '@relais/contracts';
import { useMutation } from '@tanstack/react-query';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, PickerField } from '../../../design-system';
import { useErrorTexts } from '../../../i18n/use-error-texts';
import { useServices, useUserScope } from '../../../runtime/use-services';
import type { LocalFile } from '../../../services/file-services';
import { LocalFilePreview } from '../../files/local-file-preview';

interface PdfUploadFieldProps {
  /** Receives the id of the uploaded file. */
  onChange: (fileId: string) => void;
  errorMessage?: string;
}

/** Picks and uploads a pay document, and shows it so that staff can check whose it is. */
export function PdfUploadField({ onChange, errorMessage }: PdfUploadFieldProps): ReactElement {
  const { t } = useTranslation(['payDocuments', 'offline']);
  const { translateError } = useErrorTexts();
  const { filePicker, createUuid } = useServices();
  const { uploadFile } = useUserScope();
  const [uploadedFile, setUploadedFile] = useState<LocalFile | null>(null);
  const upload = useMutation({
    async mutationFn() {
      const [file] = await filePicker.pickFiles({
        contentTypes: FILE_RULES.pay_document.contentTypes,
      });
      if (!file) return;
      if (uploadedFile) onChange('');
      setUploadedFile(null);
      const { id } = await uploadFile({ ...file, id: createUuid(), purpose: 'pay_document' });
      setUploadedFile(file);
      onChange(id);
    },
  });

  return (
    <>
      <PickerField
        label={t('staff.file')}
        icon={Upload}
        valueText={uploadedFile?.fileName}
        placeholder={upload.isPending ? t('offline:sending') : undefined}
        errorMessage={upload.error ? translateError(upload.error) : errorMessage}
        onPress={() => !upload.isPending && upload.mutate()}
      />
      {uploadedFile && (
        <Column fill="surfaceMuted" radius="card" style={{ height: 360, overflow: 'hidden' }}>
          <LocalFilePreview key={uploadedFile.uri} file={uploadedFile} />
        </Column>
      )}
    </>
  );
}
