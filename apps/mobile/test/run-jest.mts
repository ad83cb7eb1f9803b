import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

import { setup, teardown } from '../../server/test/global-setup';

// Jest would transpile a globalSetup module, and so the server, for React Native.
await setup();
const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');
const configPath = path.join(import.meta.dirname, '../jest.config.cjs');
const { status } = spawnSync(
  process.execPath,
  [jestPath, '--config', configPath, ...process.argv.slice(2)],
  { stdio: 'inherit' },
);
await teardown();
process.exit(status ?? 1);
