import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { runDecision } from '../audit/staff-decisions';
import { createTimeEntryTemplate } from './create-template';
import { createTimeEntryImport } from './create-time-entry-import';
import {
  deleteExpiredTimeEntryImportsJob,
  deleteTimeEntryImport,
} from './delete-time-entry-import';
import { getTimeEntryImport } from './get-time-entry-import';
import { processTimeEntryImportJob } from './process-time-entry-import';
import { publishTimeEntryImport } from './publish-time-entry-import';

export const timeEntryImportsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.downloadTimeEntryTemplate, createTimeEntryTemplate),
    implementRoute(apiRoutes.createTimeEntryImport, async ({ services, user, body }) => {
      await runDecision(services, user, (context) => createTimeEntryImport(context, body));
      return getTimeEntryImport(services, user.id, body.id);
    }),
    implementRoute(apiRoutes.getTimeEntryImport, ({ services, user, params, query }) =>
      getTimeEntryImport(services, user.id, params.id, query.cursor),
    ),
    implementRoute(apiRoutes.publishTimeEntryImport, async ({ services, user, params }) => {
      await publishTimeEntryImport(services, user, params.id);
      return getTimeEntryImport(services, user.id, params.id);
    }),
    implementRoute(apiRoutes.deleteTimeEntryImport, ({ services, user, params }) =>
      deleteTimeEntryImport(services, user.id, params.id),
    ),
  ],
  jobs: [processTimeEntryImportJob, deleteExpiredTimeEntryImportsJob],
};
