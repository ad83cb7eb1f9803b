import { randomBytes } from 'node:crypto';

import { expect, it } from 'vitest';

import { DEV_ENVIRONMENT } from '../../../dev/server/src/dev-environment';
import { assertStrongSecrets } from './assert-strong-secrets';
import { loadConfig } from './config';

const environment = {
  ...DEV_ENVIRONMENT,
  TOKEN_SECRET: randomBytes(32).toString('base64'),
  FILE_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
};

it('accepts generated secrets', () => {
  expect(() => assertStrongSecrets(loadConfig(environment))).not.toThrow();
});

it.each([
  ['TOKEN_SECRET', DEV_ENVIRONMENT.TOKEN_SECRET],
  ['TOKEN_SECRET', 'changeme'.repeat(8)],
  ['FILE_ENCRYPTION_KEY', DEV_ENVIRONMENT.FILE_ENCRYPTION_KEY],
  ['FILE_ENCRYPTION_KEY', Buffer.alloc(32, 0xff).toString('base64')],
])('names %s when it is %s', (name, value) => {
  expect(() => assertStrongSecrets(loadConfig({ ...environment, [name]: value }))).toThrow(
    `${name} is weak`,
  );
});
