import { brand } from '@relais/contracts';
import { jwtVerify } from 'jose';
import { expect, it } from 'vitest';

import { startApnsGateway, TEST_PUSH } from '../../test/push-gateways';
import { createApnsPushSender } from './apns-push-sender';

async function sendPush(...responses) {
  const gateway = await startApnsGateway();
  gateway.responses.push(...responses);
  const result = await createApnsPushSender(gateway.environment, [gateway.certificate]).sendPush(
    TEST_PUSH,
  );
  return { result, request: gateway.requests.at(-1), publicKey: gateway.publicKey };
}

it("addresses an alert to the device token and the app's topic", async () => {
  const { request } = await sendPush();

  expect(request).toMatchObject({
    url: '/3/device/device-token',
    headers: { 'apns-topic': brand.applicationId, 'apns-push-type': 'alert' },
  });
});

it('puts the data in the top-level body object', async () => {
  const { request } = await sendPush();

  expect(JSON.parse(request.body)).toMatchObject({
    aps: { alert: { title: TEST_PUSH.title } },
    body: TEST_PUSH.data,
  });
});

it('authenticates with an ES256 provider token', async () => {
  const { request, publicKey } = await sendPush();

  const token = await jwtVerify(request.headers.authorization.replace('bearer ', ''), publicKey);

  expect(token).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456' },
  });
});

it.each([
  [410, 'Unregistered'],
  [400, 'BadDeviceToken'],
])('reports status %i %s as an invalid token', async (status, reason) => {
  expect(await sendPush({ status, body: { reason } })).toMatchObject({ result: 'invalid_token' });
});

it('sends again after ExpiredProviderToken', async () => {
  expect(await sendPush({ status: 403, body: { reason: 'ExpiredProviderToken' } })).toMatchObject({
    result: 'sent',
  });
});

it('throws while APNs is unavailable', async () => {
  const response = { status: 503, body: { reason: 'ServiceUnavailable' } };

  await expect(sendPush(response, response)).rejects.toThrow('status 503');
});
