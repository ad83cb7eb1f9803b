import { createHash } from 'node:crypto';

import { FILE_RULES, type FilePurpose, type StoredFile } from '@relais/contracts';
import type { FastifyRequest } from 'fastify';
import limitConcurrency from 'p-limit';

import { claimRequestId } from '../../database/idempotency';
import { ForbiddenError } from '../../http/errors';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { enforceRateLimits } from '../rate-limits/enforce-rate-limits';
import { inspectUpload } from './inspect-upload';
import { readMultipartFile } from './read-multipart-file';
import { STORED_FILE_COLUMNS, storeFile } from './store-file';

// Processing holds several copies of a file, and a database connection.
const runWithProcessingSlot = limitConcurrency(2);

interface Upload {
  id: string;
  purpose: FilePurpose;
  fileName?: string;
}

async function processUpload(
  services: Services,
  uploaderId: string,
  { id, purpose, fileName }: Required<Upload>,
  content: Buffer,
): Promise<StoredFile> {
  const uploadIdentity = {
    id,
    purpose,
    contentHash: createHash('sha256').update(content).digest('hex'),
  };
  const fileContent = await inspectUpload(purpose, fileName, content);

  return services.database.transaction().execute(async (transaction) => {
    if ((await claimRequestId(transaction, uploaderId, 'File', uploadIdentity)) === 'repeated') {
      return transaction
        .selectFrom('files')
        .select(STORED_FILE_COLUMNS)
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
    }
    return storeFile(services, transaction, { ...fileContent, id, purpose, uploaderId });
  });
}

export async function uploadFile(
  services: Services,
  user: AuthenticatedUser,
  upload: Upload,
  request: FastifyRequest,
): Promise<StoredFile> {
  const { isStaffOnly, maxSizeBytes } = FILE_RULES[upload.purpose];
  if (isStaffOnly && user.role !== 'staff') {
    throw new ForbiddenError(
      'forbidden',
      `purpose ${upload.purpose} needs role staff; user has role ${user.role}`,
    );
  }
  await enforceRateLimits(
    services,
    user.role === 'staff' ? { uploadByStaff: user.id } : { uploadByWorker: user.id },
  );
  const part = await readMultipartFile(request, maxSizeBytes);
  const fileName = upload.fileName ?? part.fileName;
  return runWithProcessingSlot(() =>
    processUpload(services, user.id, { ...upload, fileName }, Buffer.concat(part.chunks)),
  );
}
