import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// Layout: format version (1 byte), initialization vector (12), ciphertext, authentication tag (16).
const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const IV_SIZE_BYTES = 12;
const HEADER_SIZE_BYTES = 1 + IV_SIZE_BYTES;
const TAG_SIZE_BYTES = 16;

export function encryptBytes(key: Buffer, plaintext: Uint8Array): Buffer {
  const initializationVector = randomBytes(IV_SIZE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, initializationVector);
  return Buffer.concat([
    Buffer.of(FORMAT_VERSION),
    initializationVector,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

export function decryptBytes(key: Buffer, encrypted: Buffer): Buffer {
  if (encrypted[0] !== FORMAT_VERSION) {
    throw new Error(
      `Encrypted content has format version ${encrypted[0]}; expected ${FORMAT_VERSION}`,
    );
  }
  const decipher = createDecipheriv(ALGORITHM, key, encrypted.subarray(1, HEADER_SIZE_BYTES));
  decipher.setAuthTag(encrypted.subarray(-TAG_SIZE_BYTES));
  const plaintext = decipher.update(encrypted.subarray(HEADER_SIZE_BYTES, -TAG_SIZE_BYTES));
  // GCM returns every byte from update(); final() only verifies the tag.
  decipher.final();
  return plaintext;
}
