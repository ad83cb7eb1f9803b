import { defineConfig } from 'vitest/config';

const S3_TEST_PATH = 'apps/server/src/adapters/s3-file-storage.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'rules',
          include: ['packages/*/src/**/*.test.ts', 'apps/mobile/src/**/*.test.ts'],
          isolate: false,
        },
      },
      {
        test: {
          name: 'adapters',
          include: ['apps/server/src/adapters/**/*.test.ts'],
          exclude: [S3_TEST_PATH],
          testTimeout: 30_000,
        },
      },
      { test: { name: 's3', include: [S3_TEST_PATH], testTimeout: 60_000 } },
      {
        test: {
          name: 'server',
          include: ['apps/server/{src,test}/**/*.test.ts', 'dev/server/src/**/*.test.ts'],
          exclude: ['apps/server/src/adapters/**'],
          globalSetup: 'apps/server/test/global-setup.ts',
          setupFiles: 'apps/server/test/setup.ts',
          // Files of one worker share their modules; each still gets its own database and server.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
    ],
  },
});
