import type { CommonErrorCode } from '../api/errors';
import { administrationRoutes, type AdministrationErrorCode } from './administration/routes';
import { advancesRoutes, type AdvancesErrorCode } from './advances/routes';
import { applicationsRoutes, type ApplicationsErrorCode } from './applications/routes';
import { assignmentExtensionsRoutes } from './assignment-extensions/routes';
import { assignmentsRoutes, type AssignmentsErrorCode } from './assignments/routes';
import { auditRoutes } from './audit/routes';
import { authRoutes, type AuthErrorCode } from './auth/routes';
import { benefitsRoutes } from './benefits/routes';
import { branchesRoutes, type BranchesErrorCode } from './branches/routes';
import { communesRoutes, type CommunesErrorCode } from './communes/routes';
import { configRoutes } from './config/routes';
import { cvBuilderRoutes } from './cv-builder/routes';
import { cvsRoutes, type CvsErrorCode } from './cvs/routes';
import { documentsRoutes, type DocumentsErrorCode } from './documents/routes';
import { evaluationsRoutes, type EvaluationsErrorCode } from './evaluations/routes';
import { filesRoutes, type FilesErrorCode } from './files/routes';
import { homeRoutes } from './home/routes';
import { mapRoutes } from './map/routes';
import { messagesRoutes } from './messages/routes';
import { monthlySummaryRoutes } from './monthly-summary/routes';
import { notificationsRoutes } from './notifications/routes';
import { offersRoutes, type OffersErrorCode } from './offers/routes';
import {
  payDocumentImportsRoutes,
  type PayDocumentImportsErrorCode,
} from './pay-document-imports/routes';
import { payDocumentsRoutes, type PayDocumentsErrorCode } from './pay-documents/routes';
import { payrollExportsRoutes } from './payroll-exports/routes';
import { peopleRoutes, type PeopleErrorCode } from './people/routes';
import { personalDataRoutes, type PersonalDataErrorCode } from './personal-data/routes';
import { profileRoutes } from './profile/routes';
import { pushRoutes } from './push/routes';
import { savedOffersRoutes, type SavedOffersErrorCode } from './saved-offers/routes';
import { searchAlertsRoutes, type SearchAlertsErrorCode } from './search-alerts/routes';
import { settingsRoutes } from './settings/routes';
import { timeEntriesRoutes, type TimeEntriesErrorCode } from './time-entries/routes';
import {
  timeEntryImportsRoutes,
  type TimeEntryImportsErrorCode,
} from './time-entry-imports/routes';
import { todayRoutes } from './today/routes';

export * from './administration';
export * from './advances';
export * from './applications';
export * from './assignment-extensions';
export * from './assignments';
export * from './audit';
export * from './auth';
export * from './benefits';
export * from './branches';
export * from './communes';
export * from './config';
export * from './cv-builder';
export * from './cvs';
export * from './documents';
export * from './evaluations';
export * from './files';
export * from './home';
export * from './map';
export * from './messages';
export * from './monthly-summary';
export * from './notifications';
export * from './offers';
export * from './pay-document-imports';
export * from './pay-documents';
export * from './payroll-exports';
export * from './people';
export * from './personal-data';
export * from './profile';
export * from './push';
export * from './saved-offers';
export * from './search-alerts';
export * from './settings';
export * from './time-entries';
export * from './time-entry-imports';
export * from './today';

export const apiRoutes = {
  ...administrationRoutes,
  ...advancesRoutes,
  ...applicationsRoutes,
  ...assignmentExtensionsRoutes,
  ...assignmentsRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...benefitsRoutes,
  ...branchesRoutes,
  ...communesRoutes,
  ...configRoutes,
  ...cvBuilderRoutes,
  ...cvsRoutes,
  ...documentsRoutes,
  ...evaluationsRoutes,
  ...filesRoutes,
  ...homeRoutes,
  ...mapRoutes,
  ...messagesRoutes,
  ...monthlySummaryRoutes,
  ...notificationsRoutes,
  ...offersRoutes,
  ...payDocumentImportsRoutes,
  ...payDocumentsRoutes,
  ...payrollExportsRoutes,
  ...peopleRoutes,
  ...personalDataRoutes,
  ...profileRoutes,
  ...pushRoutes,
  ...savedOffersRoutes,
  ...searchAlertsRoutes,
  ...settingsRoutes,
  ...timeEntriesRoutes,
  ...timeEntryImportsRoutes,
  ...todayRoutes,
};

export type ErrorCode =
  | CommonErrorCode
  | AdministrationErrorCode
  | AdvancesErrorCode
  | ApplicationsErrorCode
  | AssignmentsErrorCode
  | AuthErrorCode
  | BranchesErrorCode
  | CommunesErrorCode
  | CvsErrorCode
  | DocumentsErrorCode
  | EvaluationsErrorCode
  | FilesErrorCode
  | OffersErrorCode
  | PayDocumentImportsErrorCode
  | PayDocumentsErrorCode
  | PeopleErrorCode
  | PersonalDataErrorCode
  | SavedOffersErrorCode
  | SearchAlertsErrorCode
  | TimeEntriesErrorCode
  | TimeEntryImportsErrorCode;
