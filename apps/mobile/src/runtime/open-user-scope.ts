import { apiRoutes, type ApiClient, type LiveEvent } from '@relais/contracts';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import type { Authorizer } from '../api/auth-tokens';
import { connectLiveEvents } from '../api/connect-live-events';
import { createAppClient } from '../api/create-app-client';
import { createFileUploader, type FileUploader } from '../api/create-file-uploader';
import { invalidateTopics } from '../api/query-client';
import { getQueryCacheKey, persistQueryCache } from '../offline/persist-query-cache';
import { getQueueKey } from '../offline/queue-storage';
import { UploadQueue } from '../offline/upload-queue';
import { getTemporaryDirectory, getUserDirectory } from '../offline/user-paths';
import type { AppServices } from '../services/app-services';

/** Everything that runs for one signed-in user. */
export interface UserScope {
  apiClient: ApiClient;
  /** Uploads at once, for staff forms. Workers' files go through `uploadQueue`. */
  uploadFile: FileUploader;
  uploadQueue: UploadQueue;
  /** Stops all activity and empties the memory cache. Stored data stays. */
  closeScope: () => void;
}

export async function openUserScope(
  services: AppServices,
  queryClient: QueryClient,
  userId: string,
  authorizeRequest: Authorizer,
): Promise<UserScope> {
  const apiClient = createAppClient(services, authorizeRequest);
  const uploadFile = createFileUploader(services, authorizeRequest);
  const uploadQueue = new UploadQueue({
    ...services,
    userId,
    apiClient,
    uploadFile,
    onItemSent: ({ routeName }) => invalidateTopics(queryClient, apiRoutes[routeName].topics),
  });
  // A file that cannot be deleted must not block the session; the next start tries again.
  const deleteTemporaryFiles = (): Promise<unknown> =>
    Promise.allSettled([
      services.fileStore.deleteDirectory(getTemporaryDirectory(userId)),
      services.fileStore.clearCache(),
    ]);
  const resumeQueue = (): void => void uploadQueue.sendWaitingItems();

  function handleLiveEvent(event: LiveEvent): void {
    if (event.type === 'change') void invalidateTopics(queryClient, event.topics);
    if (event.type === 'ready') {
      // Changes made while the socket was closed produced no event.
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      resumeQueue();
    }
  }

  const [stopPersisting] = await Promise.all([
    persistQueryCache(queryClient, services.localStore, userId),
    uploadQueue.loadItems(),
    deleteTemporaryFiles(),
  ]);
  const stopFunctions = [
    stopPersisting,
    connectLiveEvents(services, authorizeRequest, handleLiveEvent),
    onlineManager.subscribe(resumeQueue),
    focusManager.subscribe(resumeQueue),
  ];
  resumeQueue();

  return {
    apiClient,
    uploadFile,
    uploadQueue,
    closeScope() {
      stopFunctions.forEach((stopActivity) => stopActivity());
      uploadQueue.closeQueue();
      queryClient.clear();
      void deleteTemporaryFiles();
    },
  };
}

export async function deleteUserData(
  { localStore, fileStore }: AppServices,
  userId: string,
): Promise<void> {
  await localStore.removeItem(getQueryCacheKey(userId));
  await localStore.removeItem(getQueueKey(userId));
  await fileStore.deleteDirectory(getUserDirectory(userId));
}
