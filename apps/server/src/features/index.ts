import type { Feature } from '../feature';
import { administrationFeature } from './administration/routes';
import { advancesFeature } from './advances/routes';
import { applicationsFeature } from './applications/routes';
import { assignmentExtensionsFeature } from './assignment-extensions/routes';
import { assignmentsFeature } from './assignments/routes';
import { auditFeature } from './audit/routes';
import { authFeature } from './auth/routes';
import { benefitsFeature } from './benefits/routes';
import { branchesFeature } from './branches/routes';
import { communesFeature } from './communes/routes';
import { configFeature } from './config/routes';
import { cvBuilderFeature } from './cv-builder/routes';
import { cvsFeature } from './cvs/routes';
import { documentsFeature } from './documents/routes';
import { evaluationsFeature } from './evaluations/routes';
import { filesFeature } from './files/routes';
import { healthFeature } from './health/routes';
import { homeFeature } from './home/routes';
import { mapFeature } from './map/routes';
import { messagesFeature } from './messages/routes';
import { monthlySummaryFeature } from './monthly-summary/routes';
import { notificationsFeature } from './notifications/routes';
import { offersFeature } from './offers/routes';
import { payDocumentImportsFeature } from './pay-document-imports/routes';
import { payDocumentsFeature } from './pay-documents/routes';
import { payrollExportsFeature } from './payroll-exports/routes';
import { peopleFeature } from './people/routes';
import { personalDataFeature } from './personal-data/routes';
import { profileFeature } from './profile/routes';
import { pushFeature } from './push/routes';
import { rateLimitsFeature } from './rate-limits/routes';
import { savedOffersFeature } from './saved-offers/routes';
import { searchAlertsFeature } from './search-alerts/routes';
import { settingsFeature } from './settings/routes';
import { timeEntriesFeature } from './time-entries/routes';
import { timeEntryImportsFeature } from './time-entry-imports/routes';
import { todayFeature } from './today/routes';

export const features: Feature[] = [
  administrationFeature,
  advancesFeature,
  applicationsFeature,
  assignmentExtensionsFeature,
  assignmentsFeature,
  auditFeature,
  authFeature,
  benefitsFeature,
  branchesFeature,
  communesFeature,
  configFeature,
  cvBuilderFeature,
  cvsFeature,
  documentsFeature,
  evaluationsFeature,
  filesFeature,
  healthFeature,
  homeFeature,
  mapFeature,
  messagesFeature,
  monthlySummaryFeature,
  notificationsFeature,
  offersFeature,
  payDocumentImportsFeature,
  payDocumentsFeature,
  payrollExportsFeature,
  peopleFeature,
  personalDataFeature,
  profileFeature,
  pushFeature,
  rateLimitsFeature,
  savedOffersFeature,
  searchAlertsFeature,
  settingsFeature,
  timeEntriesFeature,
  timeEntryImportsFeature,
  todayFeature,
];
