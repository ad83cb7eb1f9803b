import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

// @relais/contracts is TypeScript source, so it is bundled; other dependencies stay external.
await build({
  entryPoints: ['src/main.ts', 'src/cli.ts', 'src/features/payroll-exports/workbook-thread.js'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@relais/contracts'),
  logLevel: 'info',
});
