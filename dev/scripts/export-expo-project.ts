import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '../server/src/dev-environment';

/** Runs `expo export` in a workspace, without internet, and returns the output directory. */
export async function exportExpoProject(
  workspace: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const workspaceDirectory = path.join(PROJECT_DIRECTORY, workspace);
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expoCliPath, 'export', ...args], {
    cwd: workspaceDirectory,
    env: {
      ...environment,
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    maxBuffer: Infinity,
  });
  return path.join(workspaceDirectory, 'dist');
}
