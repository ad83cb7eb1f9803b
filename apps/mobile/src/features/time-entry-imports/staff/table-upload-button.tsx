import { FILE_RULES } from '@relais/contracts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { Button, useToasts, type ButtonProps } from '../../../design-system';
import { useApiClient, useServices, useUserScope } from '../../../runtime/use-services';

/** Android's file providers give a CSV file any of these types. */
const CSV_TYPE_ALIASES = [
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

/** Picks a table, starts its import, and replaces the current screen with its preview. */
export function TableUploadButton(
  buttonProps: Pick<ButtonProps, 'label' | 'variant' | 'isCompact'>,
): ReactElement {
  const { filePicker, createUuid } = useServices();
  const { uploadFile } = useUserScope();
  const { showError } = useToasts();
  const apiClient = useApiClient();
  const upload = useMutation({
    async mutationFn() {
      const [file] = await filePicker.pickFiles({
        contentTypes: [...FILE_RULES.time_entry_import.contentTypes, ...CSV_TYPE_ALIASES],
      });
      if (!file) return undefined;
      const { id: fileId } = await uploadFile({
        ...file,
        id: createUuid(),
        purpose: 'time_entry_import',
      });
      return (await apiClient.createTimeEntryImport({ body: { id: createUuid(), fileId } })).id;
    },
    onError: (error) => showError(error),
  });

  function openImport(importId: string | undefined): void {
    if (importId) router.replace(`/staff/time-entries/imports/${importId}`);
  }

  return (
    <Button
      icon={Upload}
      isLoading={upload.isPending}
      onPress={() => upload.mutate(undefined, { onSuccess: openImport })}
      {...buttonProps}
    />
  );
}
