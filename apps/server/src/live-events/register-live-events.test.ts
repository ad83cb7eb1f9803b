import { UNAUTHENTICATED_CLOSE_CODE } from '@relais/contracts';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import {
  connectLiveEvents,
  createCandidate,
  createOtherBranchStaff,
  createStaff,
  testServer,
} from '../../test/fixtures';
import { publishChange, publishUserChange } from './publish-change';

it('closes a socket with an invalid token', async () => {
  const connection = await connectLiveEvents('invalid');

  expect(connection.closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

it("sends a user's change to the staff of their branch", async () => {
  const [candidate, staff] = [await createCandidate(), await createStaff()];
  const connection = await connectLiveEvents(staff.authResult.accessToken);

  await publishUserChange(testServer.database, candidate.id, ['documents']);

  await expect.poll(() => connection.events).toEqual([{ type: 'change', topics: ['documents'] }]);
});

it("withholds a user's change from another branch", async () => {
  const [candidate, otherStaff] = [await createCandidate(), await createOtherBranchStaff()];
  const connection = await connectLiveEvents(otherStaff.authResult.accessToken);

  await publishUserChange(testServer.database, candidate.id, ['documents']);
  await publishChange(testServer.database, { userId: otherStaff.id, topics: ['account'] });

  await expect.poll(() => connection.events).toEqual([{ type: 'change', topics: ['account'] }]);
});

it('closes the socket of a revoked authSession', async () => {
  const candidate = await createCandidate();
  const connection = await connectLiveEvents(candidate.authResult.accessToken);

  await candidate.client.signOut({ body: candidate.authResult });

  await expect.poll(() => connection.closeCode).toBeDefined();
});

it('makes clients reconnect after the LISTEN connection was lost', async () => {
  const connection = await connectLiveEvents((await createCandidate()).authResult.accessToken);

  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`.execute(
    testServer.database,
  );

  await expect.poll(() => connection.closeCode).toBe(1012);
});
