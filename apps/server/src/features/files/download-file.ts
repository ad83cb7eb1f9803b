import { NotFoundError } from '../../http/errors';
import type { Download } from '../../http/implement-route';
import type { Services } from '../../services';
import { recordAuditEvent } from '../audit/record-audit-event';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { readStoredContent } from './store-file';

interface FileAccess {
  uploaderId: string;
  /** The other properties are null for a file without a reference. */
  userId: string | null;
  userBranchId: string | null;
  branchId: string | null;
  isVisibleToUser: boolean | null;
}

function canReadFile(user: AuthenticatedUser, access: FileAccess): boolean {
  if (access.userId === null) return access.uploaderId === user.id;
  if (access.userId === user.id) return access.isVisibleToUser === true;
  return user.staffBranchIds.some(
    (branchId) => branchId === access.userBranchId || branchId === access.branchId,
  );
}

export async function downloadFile(
  services: Services,
  user: AuthenticatedUser,
  fileId: string,
): Promise<Download> {
  const rows = await services.database
    .selectFrom('files')
    .leftJoin('fileReferences', 'fileReferences.fileId', 'files.id')
    .leftJoin('users', 'users.id', 'fileReferences.userId')
    .select([
      'fileName',
      'contentType',
      'purpose',
      'storageKey',
      'uploaderId',
      'userId',
      'users.branchId as userBranchId',
      'fileReferences.branchId',
      'isVisibleToUser',
    ])
    .where('files.id', '=', fileId)
    .execute();
  const file = rows.find((row) => canReadFile(user, row));
  if (!file) throw new NotFoundError('File', fileId);

  if (user.role === 'staff') {
    await recordAuditEvent(services.database, {
      actorId: user.id,
      action: 'file.opened',
      subjectUserId: file.userId ?? undefined,
      resourceId: fileId,
      details: { purpose: file.purpose },
      createdAt: services.clock.getCurrentTime(),
    });
  }
  return {
    fileName: file.fileName,
    contentType: file.contentType,
    content: await readStoredContent(services, file.storageKey),
  };
}
