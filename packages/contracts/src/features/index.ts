import type { CommonErrorCode } from '../api/errors';
import { applicationsRoutes, type ApplicationsErrorCode } from './applications/routes';
import { authRoutes, type AuthErrorCode } from './auth/routes';
import { branchesRoutes, type BranchesErrorCode } from './branches/routes';
import { communesRoutes, type CommunesErrorCode } from './communes/routes';
import { configRoutes } from './config/routes';
import { cvsRoutes, type CvsErrorCode } from './cvs/routes';
import { documentsRoutes, type DocumentsErrorCode } from './documents/routes';
import { filesRoutes, type FilesErrorCode } from './files/routes';
import { messagesRoutes } from './messages/routes';
import { notificationsRoutes } from './notifications/routes';
import { offersRoutes, type OffersErrorCode } from './offers/routes';
import { peopleRoutes, type PeopleErrorCode } from './people/routes';
import { profileRoutes } from './profile/routes';
import { pushRoutes } from './push/routes';

export * from './applications';
export * from './auth';
export * from './branches';
export * from './communes';
export * from './config';
export * from './cvs';
export * from './documents';
export * from './files';
export * from './messages';
export * from './notifications';
export * from './offers';
export * from './people';
export * from './profile';
export * from './push';

export const apiRoutes = {
  ...applicationsRoutes,
  ...authRoutes,
  ...branchesRoutes,
  ...communesRoutes,
  ...configRoutes,
  ...cvsRoutes,
  ...documentsRoutes,
  ...filesRoutes,
  ...messagesRoutes,
  ...notificationsRoutes,
  ...offersRoutes,
  ...peopleRoutes,
  ...profileRoutes,
  ...pushRoutes,
};

export type ErrorCode =
  | CommonErrorCode
  | ApplicationsErrorCode
  | AuthErrorCode
  | BranchesErrorCode
  | CommunesErrorCode
  | CvsErrorCode
  | DocumentsErrorCode
  | FilesErrorCode
  | OffersErrorCode
  | PeopleErrorCode;
