import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { createBranchCommand } from './create-branch-command';
import { getBranch } from './get-branch';
import { listBranches } from './list-branches';

export const branchesFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listBranches, async ({ services, query }) => ({
      items: await listBranches(services.database, query.postcode),
      nextCursor: null,
    })),
    implementRoute(apiRoutes.getBranch, ({ services, params }) => getBranch(services, params.id)),
  ],
  commands: [createBranchCommand],
};
