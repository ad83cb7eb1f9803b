import { expect, it } from 'vitest';

import {
  createCandidate,
  createClient,
  signUpCandidate,
  testServer,
  uploadFile,
} from '../../../test/fixtures';
import { enforceRateLimits } from './enforce-rate-limits';
import { RATE_LIMITS } from './rate-limits';

const anonymousClient = createClient();
const RATE_LIMITED = { status: 429, code: 'rate_limited' };

function signIn({ email, password }) {
  return anonymousClient.signIn({ body: { email, password } });
}

function repeatRequest(requestCount, sendRequest) {
  return Promise.allSettled(Array.from({ length: requestCount }, sendRequest));
}

async function createLockedCandidate() {
  const candidate = await createCandidate();
  await repeatRequest(10, () => signIn({ ...candidate, password: 'Incorrect1' }));
  return candidate;
}

function exhaustLimit(name, key) {
  return repeatRequest(RATE_LIMITS[name].maxCount, () =>
    enforceRateLimits(testServer, { [name]: key }),
  );
}

it('refuses sign-in after ten failures', async () => {
  await expect(signIn(await createLockedCandidate())).rejects.toMatchObject(RATE_LIMITED);
});

it('states the delay in Retry-After', async () => {
  const { email, password } = await createLockedCandidate();

  const response = await fetch(`${testServer.url}/v1/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });

  expect(response.headers.get('retry-after')).toBe('900');
});

it('accepts sign-in again after 15 minutes', async () => {
  const candidate = await createLockedCandidate();

  testServer.clock.advanceTime({ minutes: 15 });

  expect(await signIn(candidate)).toMatchObject({ user: { id: candidate.id } });
});

it('lets a colleague sign in from the IP address of a locked account', async () => {
  await createLockedCandidate();
  const colleague = await createCandidate();

  expect(await signIn(colleague)).toMatchObject({ user: { id: colleague.id } });
});

it('does not count successful sign-ins', async () => {
  const candidate = await createCandidate();
  for (let index = 0; index < 10; index++) await signIn(candidate);

  expect(await signIn(candidate)).toMatchObject({ user: { id: candidate.id } });
});

it.each(['ines@example.com', 'unknown@example.com'])(
  'refuses the sixth reset request for %s',
  async (email) => {
    await createCandidate({ email: 'ines@example.com' });
    const requestReset = () => anonymousClient.requestPasswordReset({ body: { email } });
    await repeatRequest(5, requestReset);

    await expect(requestReset()).rejects.toMatchObject(RATE_LIMITED);
  },
);

it('limits sign-ups by IP address', async () => {
  await exhaustLimit('signUpByIp', '127.0.0.1');

  await expect(signUpCandidate()).rejects.toMatchObject(RATE_LIMITED);
});

it('limits uploads by user', async () => {
  const candidate = await createCandidate();
  await exhaustLimit('uploadByWorker', candidate.id);

  await expect(uploadFile(candidate)).rejects.toMatchObject(RATE_LIMITED);
});
