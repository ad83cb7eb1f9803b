import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { getPerson } from './get-person';
import { getPersonRecords } from './get-person-records';
import { listPeople } from './list-people';
import { updatePayrollNumber } from './update-payroll-number';

export const peopleFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listPeople, ({ services, user, query }) =>
      listPeople(services, user, query),
    ),
    implementRoute(apiRoutes.getPerson, ({ services, user, params }) =>
      getPerson(services.database, user, params.id),
    ),
    implementRoute(apiRoutes.getPersonRecords, ({ services, user, params }) =>
      getPersonRecords(services, user, params.id),
    ),
    implementRoute(apiRoutes.updatePerson, ({ services, user, params, body }) =>
      updatePayrollNumber(services, user, params.id, body.payrollNumber),
    ),
  ],
};
