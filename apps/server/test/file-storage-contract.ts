import { randomBytes, randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

/** Declares the tests that every FileStorage passes. */
export function testFileStorageContract(fileStorage) {
  async function writeContent(content) {
    const storageKey = randomUUID();
    onTestFinished(() => fileStorage.deleteFile(storageKey));
    await fileStorage.writeFile(storageKey, content);
    return storageKey;
  }

  it.each([1, 11_000_000])('reads back %i written bytes', async (sizeBytes) => {
    const content = randomBytes(sizeBytes);

    const storedContent = await fileStorage.readFile(await writeContent(content));

    expect(storedContent.equals(content)).toBe(true);
  });

  it('never overwrites a file', async () => {
    const storageKey = await writeContent(Buffer.from('first'));

    await expect(fileStorage.writeFile(storageKey, Buffer.from('second'))).rejects.toThrow();
    expect(String(await fileStorage.readFile(storageKey))).toBe('first');
  });

  it('fails to read a deleted file', async () => {
    const storageKey = await writeContent(Buffer.from('content'));

    await fileStorage.deleteFile(storageKey);

    await expect(fileStorage.readFile(storageKey)).rejects.toThrow();
  });

  it('deletes an unknown key without an error', async () => {
    await expect(fileStorage.deleteFile(randomUUID())).resolves.toBeUndefined();
  });
}
