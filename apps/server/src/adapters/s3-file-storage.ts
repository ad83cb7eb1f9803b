import { AwsClient } from 'aws4fetch';
import { object } from 'yup';

import { parseEnvironment, requiredVariable, type Environment } from '../environment';
import type { FileStorage } from '../services';

const S3_TIMEOUT_MS = 120_000;

const environmentSchema = object({
  S3_BUCKET_URL: requiredVariable.matches(/^https?:\/\/./, 'must start with https:// or http://'),
  S3_REGION: requiredVariable,
  S3_ACCESS_KEY_ID: requiredVariable,
  S3_SECRET_ACCESS_KEY: requiredVariable,
});

export function createS3FileStorage(environment: Environment): FileStorage {
  const variables = parseEnvironment(environmentSchema, environment);
  const bucketUrl = variables.S3_BUCKET_URL.replace(/\/$/, '');
  const client = new AwsClient({
    service: 's3',
    region: variables.S3_REGION,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    retries: 2,
  });

  async function sendRequest(storageKey: string, init: RequestInit): Promise<Buffer> {
    const response = await client.fetch(`${bucketUrl}/${storageKey}`, {
      ...init,
      signal: AbortSignal.timeout(S3_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (!response.ok)
      throw new Error(`S3 ${init.method} of ${storageKey} failed with status ${response.status}`);
    return body;
  }

  return {
    async writeFile(storageKey, content) {
      await sendRequest(storageKey, {
        method: 'PUT',
        body: content,
        headers: { 'if-none-match': '*' },
      });
    },
    readFile: (storageKey) => sendRequest(storageKey, { method: 'GET' }),
    async deleteFile(storageKey) {
      await sendRequest(storageKey, { method: 'DELETE' });
    },
  };
}
