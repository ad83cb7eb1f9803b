import { useEffect } from 'react';

import { useApiQuery } from '../../api';
import { getDownloadDirectory } from '../../offline/user-paths';
import { useCurrentUser, useServices } from '../../runtime/use-services';

/** Deletes the phone's copy of each pay document that the branch has revoked. */
export function useRevokedFileRemoval(): void {
  const { fileStore } = useServices();
  const userId = useCurrentUser().id;
  const revokedFileIds = useApiQuery('getHome').data?.revokedFileIds;

  useEffect(() => {
    for (const fileId of revokedFileIds ?? [])
      void fileStore.deleteDirectory(getDownloadDirectory(userId, fileId));
  }, [fileStore, revokedFileIds, userId]);
}
