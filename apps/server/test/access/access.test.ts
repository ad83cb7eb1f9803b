import { ApiError, apiRoutes, sendApiRequest } from '@relais/contracts';
import { expect, it } from 'vitest';

import {
  createAdministrator,
  createCandidate,
  createOtherBranchStaff,
  createStaff,
  createUser,
  resetTestServer,
  testServer,
} from '../fixtures';

// Each file in cases/ exports `accessCases`: for each route name, the `expected` statuses and an
// optional `createInput({owner, staff, caller})` that creates the records and returns the input.
const accessCases = Object.assign(
  {},
  ...Object.values(import.meta.glob('./cases/*.ts', { eager: true, import: 'accessCases' })),
);

const CALLER_FACTORIES = {
  anonymous: (owner) => ({ ...owner, getAccessToken: () => undefined }),
  owner: (owner) => owner,
  candidate: () => createCandidate(),
  temp: () => createUser({ role: 'temp' }),
  staff: () => createStaff(),
  administrator: () => createAdministrator(),
  otherBranchStaff: () => createOtherBranchStaff(),
};

async function getStatus(routeName, callerName) {
  await resetTestServer();
  const [owner, staff] = await Promise.all([createUser({ role: 'temp' }), createStaff()]);
  const caller = await CALLER_FACTORIES[callerName](owner);
  const input = (await accessCases[routeName].createInput?.({ owner, staff, caller })) ?? {};
  let status;
  const fetchAndRecordStatus = async (url, init) => {
    const response = await fetch(url, init);
    status = response.status;
    await response.clone().arrayBuffer();
    return response;
  };
  const options = {
    apiUrl: testServer.url,
    fetch: fetchAndRecordStatus,
    accessToken: await caller.getAccessToken(),
  };
  await sendApiRequest(options, apiRoutes[routeName], input).catch((error) => {
    if (!(error instanceof ApiError)) throw error;
  });
  return status;
}

it('has an access case for every route', () => {
  expect(Object.keys(accessCases).sort()).toEqual(Object.keys(apiRoutes).sort());
});

it.each(Object.keys(accessCases))(
  '%s answers each caller with the expected status',
  async (routeName) => {
    const statuses = {};
    for (const callerName of Object.keys(CALLER_FACTORIES))
      statuses[callerName] = await getStatus(routeName, callerName);

    expect(statuses).toEqual(accessCases[routeName].expected);
  },
);
