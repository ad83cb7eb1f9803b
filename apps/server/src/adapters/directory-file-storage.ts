import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { object } from 'yup';

import { parseEnvironment, requiredVariable, type Environment } from '../environment';
import type { FileStorage } from '../services';

const environmentSchema = object({ FILE_STORAGE_DIRECTORY: requiredVariable });

export function createDirectoryFileStorage(environment: Environment): FileStorage {
  const rootDirectory = parseEnvironment(environmentSchema, environment).FILE_STORAGE_DIRECTORY;
  // The two-character subdirectory keeps each directory listing small.
  const getFilePath = (storageKey: string): string =>
    path.join(rootDirectory, storageKey.slice(0, 2), storageKey);

  return {
    async writeFile(storageKey, content) {
      const filePath = getFilePath(storageKey);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFile(filePath, content, { flag: 'wx', mode: 0o600, flush: true });
    },
    readFile: (storageKey) => readFile(getFilePath(storageKey)),
    deleteFile: (storageKey) => rm(getFilePath(storageKey), { force: true }),
  };
}
