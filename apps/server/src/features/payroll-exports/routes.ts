import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { downloadPayrollExport } from './download-payroll-export';
import { getPayrollExportSummary } from './get-export-summary';

export const payrollExportsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.getPayrollExportSummary, ({ services, user, query }) =>
      getPayrollExportSummary(services, { branchIds: user.staffBranchIds, period: query.period }),
    ),
    implementRoute(apiRoutes.downloadPayrollExport, ({ services, user, params, query }) =>
      downloadPayrollExport(services, user.id, params.kind, {
        branchIds: user.staffBranchIds,
        period: query.period,
      }),
    ),
  ],
};
