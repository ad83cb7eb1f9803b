import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

import { testFileStorageContract } from '../../test/file-storage-contract';
import { createDirectoryFileStorage } from './directory-file-storage';

const storageDirectory = mkdtempSync(path.join(tmpdir(), 'relais-files-'));
afterAll(() => rmSync(storageDirectory, { recursive: true }));

testFileStorageContract(createDirectoryFileStorage({ FILE_STORAGE_DIRECTORY: storageDirectory }));
