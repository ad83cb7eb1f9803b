import { FILE_RULES, isRetryableError, MAX_PAY_IMPORT_FILE_COUNT } from '@relais/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useErrorTexts } from '../../../i18n/use-error-texts';
import { useServices, useUserScope } from '../../../runtime/use-services';
import type { LocalFile } from '../../../services/file-services';

interface PdfUpload extends LocalFile {
  id: string;
  isSent?: boolean;
  error?: unknown;
}

interface PdfUploads {
  uploads: PdfUpload[];
  /** The count of sent files, plus the sent fraction of the current one. */
  progress: number;
  isPending: boolean;
  errorMessage: string | undefined;
  pickFiles: () => void;
  /** Sends the files that are not sent yet; when all are, calls `onUploaded`. */
  sendFiles: (uploads: PdfUpload[]) => void;
  clearFiles: () => void;
}

export function usePdfUploads(onUploaded: (fileIds: string[]) => Promise<unknown>): PdfUploads {
  const { filePicker, createUuid } = useServices();
  const { uploadFile } = useUserScope();
  const { translateError, translateErrorCode } = useErrorTexts();
  const [uploads, setUploads] = useState<PdfUpload[]>([]);
  const [progress, setProgress] = useState(0);

  async function uploadInOrder(files: PdfUpload[]): Promise<PdfUpload[]> {
    const results: PdfUpload[] = [];
    for (const [index, file] of files.entries()) {
      setProgress(index);
      try {
        if (!file.isSent)
          await uploadFile({ ...file, purpose: 'pay_document_import' }, (fraction) =>
            setProgress(index + fraction),
          );
        results.push({ ...file, isSent: true });
      } catch (error) {
        // Without a connection, each remaining file would wait for its own timeout.
        if (isRetryableError(error))
          return [
            ...results,
            ...files.slice(index).map((remainingFile) => ({ ...remainingFile, error })),
          ];
        results.push({ ...file, error });
      }
    }
    return results;
  }

  const transfer = useMutation({
    async mutationFn(files: PdfUpload[]) {
      setUploads(files);
      const results = await uploadInOrder(files);
      setUploads(results);
      if (results.some(({ isSent }) => !isSent)) return;
      await onUploaded(results.map(({ id }) => id));
      setUploads([]);
    },
  });
  const selection = useMutation({
    mutationFn: () =>
      filePicker.pickFiles({
        contentTypes: FILE_RULES.pay_document_import.contentTypes,
        allowsMultiple: true,
      }),
    onSuccess(files) {
      if (files.length === 0 || files.length > MAX_PAY_IMPORT_FILE_COUNT) return;
      transfer.mutate(files.map((file) => ({ ...file, id: createUuid() })));
    },
  });

  function getErrorMessage(): string | undefined {
    if ((selection.data?.length ?? 0) > MAX_PAY_IMPORT_FILE_COUNT)
      return translateErrorCode('too_many_files', { limit: MAX_PAY_IMPORT_FILE_COUNT });
    const error = selection.error ?? transfer.error;
    return error ? translateError(error) : undefined;
  }

  return {
    uploads,
    progress,
    isPending: transfer.isPending,
    errorMessage: getErrorMessage(),
    pickFiles: () => selection.mutate(),
    sendFiles: (files) => transfer.mutate(files),
    clearFiles() {
      setUploads([]);
      transfer.reset();
    },
  };
}
