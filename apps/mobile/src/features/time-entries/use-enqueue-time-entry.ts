import type { SubmitTimeEntryRequest } from '@relais/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useUploadQueue } from '../../offline/use-upload-queue';
import { useServices } from '../../runtime/use-services';

type TimeEntryFields = Omit<SubmitTimeEntryRequest, 'id'>;

export function useEnqueueTimeEntry(): UseMutationResult<string, Error, TimeEntryFields> {
  const uploadQueue = useUploadQueue();
  const { playHaptic } = useServices();
  return useMutation({
    mutationFn: (fields) =>
      uploadQueue.enqueueItem({
        routeName: 'submitTimeEntry',
        createBody: (id) => ({ ...fields, id }),
      }),
    onSuccess: () => playHaptic('success'),
  });
}
