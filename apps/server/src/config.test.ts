import { expect, it } from 'vitest';

import { DEV_ENVIRONMENT } from '../../../dev/server/src/dev-environment';
import { loadConfig } from './config';

it.each(['DATABASE_URL', 'PUBLIC_URL', 'TOKEN_SECRET', 'FILE_ENCRYPTION_KEY'])(
  'names %s when it is not set',
  (name) => {
    expect(() => loadConfig({ ...DEV_ENVIRONMENT, [name]: '' })).toThrow(`${name} is not set`);
  },
);

it('overrides a bundled feature flag', () => {
  const config = loadConfig({ ...DEV_ENVIRONMENT, FEATURE_FLAGS: 'map_view=false' });

  expect(config.featureFlags).toMatchObject({ map_view: false, advances_enabled: true });
});

it('rejects an unknown feature flag', () => {
  expect(() => loadConfig({ ...DEV_ENVIRONMENT, FEATURE_FLAGS: 'maps=false' })).toThrow(
    'FEATURE_FLAGS',
  );
});
