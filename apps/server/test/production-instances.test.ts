import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request as createRequest } from 'node:http';

import { createApiClient, sendApiRequest } from '@relais/contracts';
import { sql } from 'kysely';
import { TOTP } from 'otpauth';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import {
  createProductionEnvironment,
  installProductionBuild,
  startProductionInstance,
} from '../../../dev/server/src/production-instances';
import { features } from '../src/features';
import {
  connectLiveEvents,
  createAdministrator,
  createCandidate,
  createStaff,
  downloadFile,
  readXlsxResponse,
  sendMessage,
  testServer,
  uploadFile,
} from './fixtures';

const smtpServer = new SMTPServer({ authOptional: true, disabledCommands: ['STARTTLS'] });
let installDirectory;
let environment;
let instances;

beforeAll(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  installDirectory = await installProductionBuild();
  environment = createProductionEnvironment(
    installDirectory,
    testServer.config.databaseUrl,
    smtpServer.server.address().port,
  );
  instances = await Promise.all([startInstance(), startInstance()]);
});

afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.stopInstance()));
  smtpServer.close();
  await rm(installDirectory, { recursive: true });
});

function startInstance() {
  return startProductionInstance(installDirectory, environment);
}

function createInstanceClient({ url }, accessToken) {
  return createApiClient((route, input) =>
    sendApiRequest({ apiUrl: url, fetch, accessToken }, route, input),
  );
}

/** Signs in on the first instance, and returns that session on each instance. */
async function signInOnInstances({ email, password }, totpCode) {
  const { accessToken } = await createInstanceClient(instances[0]).signIn({
    body: { email, password, totpCode },
  });
  return instances.map((instance) => ({
    accessToken,
    client: createInstanceClient(instance, accessToken),
  }));
}

async function signInStaffOnInstances({ email, password }) {
  const { secret } = await createInstanceClient(instances[1]).startTotpEnrolment({
    body: { email, password },
  });
  return signInOnInstances({ email, password }, new TOTP({ secret }).generate());
}

it.each(['/health/live', '/health/ready'])('answers %s', async (path) => {
  expect((await fetch(instances[0].url + path)).status).toBe(200);
});

it('sends security headers', async () => {
  const { headers } = await fetch(`${instances[0].url}/v1/config`);

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
  });
});

it('serves a file that the other instance stored', async () => {
  const [firstSession, secondSession] = await signInOnInstances(await createCandidate());

  const file = await uploadFile(firstSession);

  expect(await downloadFile(secondSession, file.id)).toHaveLength(file.sizeBytes);
});

it('includes the worker thread of the payroll exports', async () => {
  const [{ client }] = await signInStaffOnInstances(await createStaff());

  const response = await client.downloadPayrollExport({
    params: { kind: 'approved_hours' },
    query: { period: '2027-01' },
  });

  expect((await readXlsxResponse(response))[0]).toContain('Matricule');
});

it('relays a change made on the other instance', async () => {
  const [firstSession] = await signInOnInstances(await createCandidate());
  const connection = await connectLiveEvents(firstSession.accessToken, instances[1].url);

  await sendMessage(firstSession);

  await expect.poll(() => connection.events).toMatchObject([{ topics: ['messages'] }]);
});

it('requires a second factor from staff by default', async () => {
  await expect(signInOnInstances(await createStaff())).rejects.toMatchObject({
    code: 'totp_enrolment_required',
  });
});

it("closes a deactivated staff member's access and WebSockets on both instances", async () => {
  const staff = await createStaff();
  const sessions = await signInStaffOnInstances(staff);
  const [administratorSession] = await signInStaffOnInstances(await createAdministrator());
  const connectToInstances = () =>
    Promise.all(instances.map(({ url }) => connectLiveEvents(sessions[0].accessToken, url)));
  const connections = await connectToInstances();

  await administratorSession.client.deactivateStaffMember({ params: { id: staff.id } });

  for (const { client } of sessions)
    await expect(client.getMe()).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => connections.map(({ closeCode }) => closeCode)).toEqual([1012, 1012]);
  expect((await connectToInstances()).map(({ closeCode }) => closeCode)).toEqual([4401, 4401]);
});

it('runs each missed daily job once when two instances start', async () => {
  const dailyJobNames = features
    .flatMap(({ jobs = [] }) => jobs)
    .filter(({ schedule }) => /^\d+ \d+ \* \* \*$/.test(schedule))
    .map(({ name }) => name);
  await sql`update graphile_worker._private_known_crontabs set known_since = now() - interval '2 days', last_execution = now() - interval '2 days' where identifier = any(${dailyJobNames})`.execute(
    testServer.database,
  );
  instances.forEach(({ logLines }) => logLines.splice(0));

  const newInstances = await Promise.all([startInstance(), startInstance()]);
  const stopNewInstances = () =>
    Promise.all(newInstances.map((instance) => instance.stopInstance()));
  onTestFinished(stopNewInstances);
  const getCompletedNames = () =>
    [...instances, ...newInstances]
      .flatMap(({ logLines }) => logLines.map((line) => JSON.parse(line).jobName))
      .filter((name) => dailyJobNames.includes(name));
  await expect.poll(() => new Set(getCompletedNames()).size).toBe(dailyJobNames.length);
  await stopNewInstances();

  expect(getCompletedNames().sort()).toEqual(dailyJobNames.sort());
});

it('finishes a running request on SIGTERM, then exits with code 0', async () => {
  const { email, password } = await createCandidate();
  const instance = await startInstance();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = createRequest(`${instance.url}/v1/auth/sign-in`, {
    method: 'POST',
    headers,
    agent: false,
  });
  await once(request, 'continue');

  const exit = instance.stopInstance();
  await expect.poll(() => instance.logLines.join()).toContain('Server stopping');
  const [response] = await once(request.end(JSON.stringify({ email, password })), 'response');

  expect([response.resume().statusCode, await exit]).toEqual([200, 0]);
});

it('logs no token, email address or query string', async () => {
  const candidate = await createCandidate();
  const [{ client, accessToken }] = await signInOnInstances(candidate);

  await client.searchCommunes({ query: { query: 'villeurbanne' } });

  const getLog = () => instances[0].logLines.join();
  await expect.poll(getLog).toContain('/v1/communes');
  expect(
    [accessToken, candidate.email, candidate.password, 'villeurbanne'].filter((value) =>
      getLog().includes(value),
    ),
  ).toEqual([]);
});
