import { apiRoutes } from '@relais/contracts';
import { expect, it } from 'vitest';

import { testServer } from '../../test/fixtures';

async function postSignIn(body) {
  const headers = { 'content-type': 'application/json' };
  return (
    await fetch(`${testServer.url}/v1/auth/sign-in`, { method: 'POST', headers, body })
  ).json();
}

it('describes every route in the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${testServer.url}/v1/openapi.json`)).json();

  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(operationIds.sort()).toEqual(Object.keys(apiRoutes).sort());
});

it('answers an unknown path with problem JSON', async () => {
  const response = await fetch(`${testServer.url}/v1/unknown`);

  expect(response.headers.get('content-type')).toContain('application/problem+json');
});

it('answers malformed JSON with 400', async () => {
  expect(await postSignIn('{')).toMatchObject({ status: 400, code: 'malformed_request' });
});

it.each([
  '[]',
  'null',
  '{"email":{},"password":[]}',
  '{"email":{"toString":1}}',
  '{"constructor":1}',
])('answers the body %s with 422', async (body) => {
  expect(await postSignIn(body)).toMatchObject({ status: 422, code: 'validation_failed' });
});

it('refuses a JSON body above the size limit', async () => {
  expect(await postSignIn(JSON.stringify({ email: 'a'.repeat(70_000) }))).toMatchObject({
    code: 'request_too_large',
  });
});
