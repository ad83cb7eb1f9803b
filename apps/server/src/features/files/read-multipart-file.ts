import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { BYTES_PER_MEBIBYTE } from '@relais/contracts';
import type { FastifyRequest } from 'fastify';

import { HttpError, InvalidFieldError } from '../../http/errors';

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createSizeError(maxSizeBytes: number): HttpError {
  return new HttpError(413, 'file_too_large', `The file exceeds ${maxSizeBytes} bytes`, {
    values: { limit: maxSizeBytes / BYTES_PER_MEBIBYTE },
  });
}

function rethrowMalformed(error: Error): never {
  throw new HttpError(
    400,
    'malformed_request',
    `The multipart body cannot be read: ${error.message}`,
  );
}

async function readChunks(stream: AsyncIterable<Buffer>): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  for await (const chunk of stream) {
    chunks.push(chunk);
    // A fast client otherwise has megabytes parsed in each turn of the event loop.
    await yieldToEventLoop();
  }
  return chunks;
}

export async function readMultipartFile(
  request: FastifyRequest,
  maxSizeBytes: number,
): Promise<{ fileName: string; chunks: Buffer[] }> {
  if (Number(request.headers['content-length']) > maxSizeBytes + MAX_MULTIPART_OVERHEAD_BYTES)
    throw createSizeError(maxSizeBytes);

  // The parser truncates at fileSize, so one extra byte reveals a file above the inclusive limit.
  const limits = { fileSize: maxSizeBytes + 1, files: 1, fields: 10 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(rethrowMalformed);
  if (part?.fieldname !== 'file') {
    throw new InvalidFieldError(
      { path: 'file', code: 'required' },
      'The multipart body has no part named "file"',
    );
  }
  const chunks = await readChunks(part.file).catch(rethrowMalformed);
  const sizeBytes = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  if (sizeBytes > maxSizeBytes) throw createSizeError(maxSizeBytes);
  return { fileName: part.filename || '', chunks };
}
