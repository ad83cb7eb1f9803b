import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { runDecision } from '../audit/staff-decisions';
import { addPayImportFiles, createPayImport } from './create-pay-import';
import { deleteExpiredPayImportsJob } from './delete-expired-pay-imports';
import { deletePayImport } from './delete-pay-import';
import { getPayImport, listUnfinishedPayImports } from './get-pay-import';
import { processPayImportJob } from './process-pay-import';
import { publishPayImport } from './publish-pay-import';
import { assignImportItem, resolveImportItem } from './resolve-import-item';

export const payDocumentImportsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.createPayImport, async ({ services, user, body }) => {
      await runDecision(services, user, (context) => createPayImport(context, body));
      return getPayImport(services, user, body.id);
    }),
    implementRoute(apiRoutes.listPayImports, async ({ services, user }) => ({
      items: await listUnfinishedPayImports(services, user.id),
      nextCursor: null,
    })),
    implementRoute(apiRoutes.getPayImport, ({ services, user, params }) =>
      getPayImport(services, user, params.id),
    ),
    implementRoute(apiRoutes.addPayImportFiles, ({ services, user, params, body }) =>
      runDecision(services, user, (context) => addPayImportFiles(context, params.id, body.fileIds)),
    ),
    implementRoute(apiRoutes.assignPayImportItem, ({ services, user, params, body }) =>
      runDecision(services, user, (context) => assignImportItem(context, params, body)),
    ),
    implementRoute(apiRoutes.resolvePayImportItem, ({ services, user, params, body }) =>
      runDecision(services, user, (context) =>
        resolveImportItem(services, context, params, body.action),
      ),
    ),
    implementRoute(apiRoutes.publishPayImport, async ({ services, user, params }) => {
      await publishPayImport(services, user, params.id);
      return getPayImport(services, user, params.id);
    }),
    implementRoute(apiRoutes.deletePayImport, ({ services, user, params }) =>
      runDecision(services, user, (context) => deletePayImport(context, params.id)),
    ),
  ],
  jobs: [processPayImportJob, deleteExpiredPayImportsJob],
};
