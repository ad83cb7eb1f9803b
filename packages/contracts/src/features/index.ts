import type { CommonErrorCode } from '../api/errors';
import { authRoutes, type AuthErrorCode } from './auth/routes';
import { branchesRoutes, type BranchesErrorCode } from './branches/routes';
import { communesRoutes, type CommunesErrorCode } from './communes/routes';
import { configRoutes } from './config/routes';
import { documentsRoutes, type DocumentsErrorCode } from './documents/routes';
import { filesRoutes, type FilesErrorCode } from './files/routes';
import { notificationsRoutes } from './notifications/routes';
import { profileRoutes } from './profile/routes';

export * from './auth';
export * from './branches';
export * from './communes';
export * from './config';
export * from './documents';
export * from './files';
export * from './notifications';
export * from './offers';
export * from './profile';

export const apiRoutes = {
  ...authRoutes,
  ...branchesRoutes,
  ...communesRoutes,
  ...configRoutes,
  ...documentsRoutes,
  ...filesRoutes,
  ...notificationsRoutes,
  ...profileRoutes,
};

export type ErrorCode =
  | CommonErrorCode
  | AuthErrorCode
  | BranchesErrorCode
  | CommunesErrorCode
  | DocumentsErrorCode
  | FilesErrorCode;
