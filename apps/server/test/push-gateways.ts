import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import forge from 'node-forge';
import { onTestFinished } from 'vitest';

export const TEST_PUSH = {
  token: 'device-token',
  title: 'Nouveau message',
  body: 'Votre agence vous a écrit.',
  data: { notificationId: 'notification-id', userId: 'user-id', path: '/messages' },
};

const exportPem = (privateKey) => privateKey.export({ type: 'pkcs8', format: 'pem' });
const rsaKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

function createCertificate() {
  const privateKey = forge.pki.privateKeyFromPem(exportPem(rsaKeys.privateKey));
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: 'localhost' }];
  certificate.publicKey = forge.pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.sign(privateKey, forge.md.sha256.create());
  return forge.pki.certificateToPem(certificate);
}

function writeTemporaryFile(content) {
  const directory = mkdtempSync(path.join(tmpdir(), 'relais-credentials-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, 'credentials'), content);
  return path.join(directory, 'credentials');
}

/** Records each request, and answers with the next of `responses`, or else `defaultBody`. */
async function startGateway(server, host, defaultBody) {
  const gateway = { requests: [], responses: [] };
  server.on('request', async (request, response) => {
    gateway.requests.push({
      url: request.url,
      headers: request.headers,
      body: await text(request),
    });
    const { status = 200, body = defaultBody } = gateway.responses.shift() ?? {};
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, host), 'listening');
  onTestFinished(() => void server.close());
  return { ...gateway, port: server.address().port };
}

export async function startApnsGateway() {
  const certificate = createCertificate();
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const gateway = await startGateway(
    createSecureServer({ cert: certificate, key: exportPem(rsaKeys.privateKey) }),
    'localhost',
  );
  const environment = {
    APNS_KEY_FILE: writeTemporaryFile(exportPem(privateKey)),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_HOST: 'localhost',
    APNS_PORT: String(gateway.port),
  };
  return { ...gateway, environment, certificate, publicKey };
}

export async function startFcmGateway() {
  const tokenEndpoint = await startGateway(createServer(), '127.0.0.1', {
    access_token: 'oauth-token',
    expires_in: 3600,
  });
  const gateway = await startGateway(createServer(), '127.0.0.1', {
    name: 'projects/relais/messages/1',
  });
  const serviceAccount = {
    project_id: 'relais',
    client_email: 'push@relais.example',
    private_key: exportPem(rsaKeys.privateKey),
    token_uri: `http://127.0.0.1:${tokenEndpoint.port}/token`,
  };
  const environment = {
    FCM_SERVICE_ACCOUNT_FILE: writeTemporaryFile(JSON.stringify(serviceAccount)),
    FCM_URL: `http://127.0.0.1:${gateway.port}`,
  };
  return {
    ...gateway,
    environment,
    tokenRequests: tokenEndpoint.requests,
    publicKey: rsaKeys.publicKey,
  };
}
