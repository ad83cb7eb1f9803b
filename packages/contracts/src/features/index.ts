import type { CommonErrorCode } from '../api/errors';
import { authRoutes, type AuthErrorCode } from './auth/routes';
import { branchesRoutes, type BranchesErrorCode } from './branches/routes';
import { communesRoutes, type CommunesErrorCode } from './communes/routes';
import { configRoutes } from './config/routes';
import { documentsRoutes, type DocumentsErrorCode } from './documents/routes';
import { filesRoutes, type FilesErrorCode } from './files/routes';
import { messagesRoutes } from './messages/routes';
import { notificationsRoutes } from './notifications/routes';
import { peopleRoutes, type PeopleErrorCode } from './people/routes';
import { profileRoutes } from './profile/routes';
import { pushRoutes } from './push/routes';

export * from './auth';
export * from './branches';
export * from './communes';
export * from './config';
export * from './documents';
export * from './files';
export * from './messages';
export * from './notifications';
export * from './offers';
export * from './people';
export * from './profile';
export * from './push';

export const apiRoutes = {
  ...authRoutes,
  ...branchesRoutes,
  ...communesRoutes,
  ...configRoutes,
  ...documentsRoutes,
  ...filesRoutes,
  ...messagesRoutes,
  ...notificationsRoutes,
  ...peopleRoutes,
  ...profileRoutes,
  ...pushRoutes,
};

export type ErrorCode =
  | CommonErrorCode
  | AuthErrorCode
  | BranchesErrorCode
  | CommunesErrorCode
  | DocumentsErrorCode
  | FilesErrorCode
  | PeopleErrorCode;
