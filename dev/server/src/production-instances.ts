import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import type { Environment } from '@relais/server/environment';

import { PROJECT_DIRECTORY } from './dev-environment';

export interface ProductionInstance {
  url: string;
  process: ChildProcess;
  logLines: string[];
  /** Resolves with the exit code. */
  stopInstance: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Builds the server and copies it to a temporary directory, which is returned. */
export async function installProductionBuild(): Promise<string> {
  const serverDirectory = path.join(PROJECT_DIRECTORY, 'apps/server');
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'build.ts'], {
    cwd: serverDirectory,
  });
  const installDirectory = await mkdtemp(path.join(tmpdir(), 'relais-build-'));
  await cp(path.join(serverDirectory, 'dist'), installDirectory, { recursive: true });
  await writeFile(path.join(installDirectory, 'package.json'), '{"type":"module"}');
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(installDirectory, 'node_modules'),
    'junction',
  );
  return installDirectory;
}

/** New secrets, with mail going to a local SMTP server at `smtpPort`. */
export function createProductionEnvironment(
  installDirectory: string,
  databaseUrl: string,
  smtpPort: number,
): Environment {
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://api.relais.example',
    TOKEN_SECRET: randomBytes(32).toString('base64'),
    FILE_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    FILE_STORAGE_DIRECTORY: path.join(installDirectory, 'files'),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_REQUIRE_TLS: 'false',
    MAIL_FROM_ADDRESS: 'bonjour@relais.example',
  };
}

/** Starts one process, and resolves when it accepts requests and runs jobs. */
export function startProductionInstance(
  installDirectory: string,
  environment: Environment,
): Promise<ProductionInstance> {
  const child = spawn(process.execPath, ['main.js'], {
    cwd: installDirectory,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];

  async function stopInstance(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  return new Promise((resolve, reject) => {
    child.on('close', (exitCode) =>
      reject(new Error(`The instance exited with code ${exitCode} before it was ready`)),
    );
    createInterface({ input: child.stdout }).on('line', (line) => {
      logLines.push(line);
      const url = /Server ready at (http[^"]+)/.exec(line)?.[1];
      if (url) resolve({ url, process: child, logLines, stopInstance });
    });
  });
}
