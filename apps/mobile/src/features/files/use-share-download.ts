import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { convertToPathSegment, getTemporaryDirectory } from '../../offline/user-paths';
import { useCurrentUser, useServices } from '../../runtime/use-services';

/** Saves the response of a `binary` route, such as an export, and opens the share sheet on it. */
export function useShareDownload<Input = void>(
  requestDownload: (input: Input) => Promise<Response>,
): UseMutationResult<void, Error, Input> {
  const { fileStore, sharing, createUuid } = useServices();
  const directory = getTemporaryDirectory(useCurrentUser().id);
  return useMutation({
    async mutationFn(input) {
      const response = await requestDownload(input);
      const fileName = decodeURIComponent(
        response.headers.get('content-disposition')?.split("UTF-8''")[1] ?? 'export',
      );
      const contentType =
        response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream';
      const uri = await fileStore.writeResponse(
        response,
        `${directory}/${createUuid()}/${convertToPathSegment(fileName)}`,
      );
      await sharing.shareFile({ uri, fileName, contentType });
    },
  });
}
