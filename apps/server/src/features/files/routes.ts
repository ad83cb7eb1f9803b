import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { deleteStoredContentJob, deleteUnreferencedFilesJob } from './delete-files';
import { downloadFile } from './download-file';
import { uploadFile } from './upload-file';

export const filesFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.uploadFile, ({ services, user, params, query, request }) =>
      uploadFile(services, user, { ...params, ...query }, request),
    ),
    implementRoute(apiRoutes.getFileContent, ({ services, user, params }) =>
      downloadFile(services, user, params.id),
    ),
  ],
  jobs: [deleteStoredContentJob, deleteUnreferencedFilesJob],
};
