import { jwtVerify } from 'jose';
import { expect, it } from 'vitest';

import { startFcmGateway, TEST_PUSH } from '../../test/push-gateways';
import { createFcmPushSender } from './fcm-push-sender';

async function createSender(...responses) {
  const gateway = await startFcmGateway();
  gateway.responses.push(...responses);
  return { ...gateway, sender: createFcmPushSender(gateway.environment) };
}

function buildErrorResponse(status, ...details) {
  return { status, body: { error: { details } } };
}

it('sends the data keys that expo-notifications reads', async () => {
  const { sender, requests } = await createSender();

  await sender.sendPush(TEST_PUSH);

  expect(JSON.parse(requests[0].body).message).toMatchObject({
    token: 'device-token',
    data: {
      title: TEST_PUSH.title,
      message: TEST_PUSH.body,
      body: JSON.stringify(TEST_PUSH.data),
      channelId: 'default',
    },
  });
});

it("posts to the project's endpoint with the access token", async () => {
  const { sender, requests } = await createSender();

  await sender.sendPush(TEST_PUSH);

  expect(requests).toMatchObject([
    { url: '/v1/projects/relais/messages:send', headers: { authorization: 'Bearer oauth-token' } },
  ]);
});

it("signs the token request with the service account's key", async () => {
  const { sender, tokenRequests, publicKey } = await createSender();

  await sender.sendPush(TEST_PUSH);

  const { payload } = await jwtVerify(
    new URLSearchParams(tokenRequests[0].body).get('assertion'),
    publicKey,
  );
  expect(payload).toMatchObject({
    iss: 'push@relais.example',
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

it('reuses the access token', async () => {
  const { sender, tokenRequests } = await createSender();

  await sender.sendPush(TEST_PUSH);
  await sender.sendPush(TEST_PUSH);

  expect(tokenRequests).toHaveLength(1);
});

it.each([
  [404, 'UNREGISTERED'],
  [400, 'INVALID_ARGUMENT'],
])('reports status %i %s as an invalid token', async (status, errorCode) => {
  const { sender } = await createSender(buildErrorResponse(status, { errorCode }));

  expect(await sender.sendPush(TEST_PUSH)).toBe('invalid_token');
});

it('throws for an invalid payload instead of reporting the token', async () => {
  const { sender } = await createSender(
    buildErrorResponse(
      400,
      { errorCode: 'INVALID_ARGUMENT' },
      { fieldViolations: [{ field: 'message.data' }] },
    ),
  );

  await expect(sender.sendPush(TEST_PUSH)).rejects.toThrow('status 400');
});

it.each([429, 503])('throws on status %i', async (status) => {
  const { sender } = await createSender(buildErrorResponse(status));

  await expect(sender.sendPush(TEST_PUSH)).rejects.toThrow(`status ${status}`);
});

it('names the variable of a missing credentials file', () => {
  expect(() => createFcmPushSender({ FCM_SERVICE_ACCOUNT_FILE: 'missing.json' })).toThrow(
    'FCM_SERVICE_ACCOUNT_FILE',
  );
});
