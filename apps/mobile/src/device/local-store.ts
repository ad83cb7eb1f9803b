import { getRandomBytes, randomUUID } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { readJson } from '../offline/read-json';
import type { KeyValueStore } from '../services/app-services';

const CREDENTIALS_KEY = 'local-store-credentials';
const KEY_SIZE_BYTES = 32;

interface Credentials {
  /** Random, so that a database restored from a backup without its key is never opened. */
  databaseName: string;
  hexKey: string;
}

async function loadCredentials(secureStore: KeyValueStore): Promise<Credentials> {
  const storedCredentials = await readJson<Credentials>(secureStore, CREDENTIALS_KEY);
  if (storedCredentials) return storedCredentials;
  const hexKey = Array.from(getRandomBytes(KEY_SIZE_BYTES), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  const credentials = { databaseName: `${randomUUID()}.db`, hexKey };
  await secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  return credentials;
}

async function openEncryptedDatabase(secureStore: KeyValueStore): Promise<SQLiteDatabase> {
  const { databaseName, hexKey } = await loadCredentials(secureStore);
  const database = await openDatabaseAsync(databaseName);
  // SQLCipher needs the key before any other statement. The x'' form skips key derivation.
  await database.execAsync(`pragma key = "x'${hexKey}'"`);
  await database.execAsync(
    'create table if not exists items (key text primary key, value text not null)',
  );
  return database;
}

export function createLocalStore(secureStore: KeyValueStore): KeyValueStore {
  let openDatabase: SQLiteDatabase | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();

  // expo-sqlite runs concurrent statements in any order; two writes of one key must keep theirs.
  function runInOrder<Result>(
    operation: (database: SQLiteDatabase) => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(async () => {
      // After a failure to open, the next operation tries again.
      openDatabase ??= await openEncryptedDatabase(secureStore);
      return operation(openDatabase);
    });
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  return {
    async getItem(key) {
      const row = await runInOrder((database) =>
        database.getFirstAsync<{ value: string }>('select value from items where key = ?', key),
      );
      return row?.value ?? null;
    },
    async setItem(key, value) {
      await runInOrder((database) =>
        database.runAsync('replace into items (key, value) values (?, ?)', key, value),
      );
    },
    async removeItem(key) {
      await runInOrder((database) => database.runAsync('delete from items where key = ?', key));
    },
  };
}
