import { administrationErrorMessages } from '../features/administration/error-translations';
import { administrationTranslations } from '../features/administration/translations';
import { advancesErrorMessages } from '../features/advances/error-translations';
import { advancesStaffTranslations } from '../features/advances/staff/translations';
import { advancesTranslations } from '../features/advances/translations';
import { applicationsStaffTranslations } from '../features/applications/staff/translations';
import {
  applicationsErrorMessages,
  applicationsTranslations,
} from '../features/applications/translations';
import { assignmentExtensionsStaffTranslations } from '../features/assignment-extensions/staff/translations';
import { assignmentsErrorMessages } from '../features/assignments/error-translations';
import { assignmentsStaffTranslations } from '../features/assignments/staff/translations';
import { assignmentsTranslations } from '../features/assignments/translations';
import { auditTranslations } from '../features/audit/translations';
import { totpErrorMessages } from '../features/auth/totp/error-translations';
import { totpTranslations } from '../features/auth/totp/translations';
import { authErrorMessages, authTranslations } from '../features/auth/translations';
import { benefitsErrorMessages, benefitsTranslations } from '../features/benefits/translations';
import { branchesErrorMessages, branchesTranslations } from '../features/branches/translations';
import { captureErrorMessages, captureTranslations } from '../features/capture/translations';
import { communesErrorMessages, communesTranslations } from '../features/communes/translations';
import { configTranslations } from '../features/config/translations';
import { cvBuilderErrorMessages, cvBuilderTranslations } from '../features/cv-builder/translations';
import { cvsErrorMessages, cvsTranslations } from '../features/cvs/translations';
import { documentsStaffTranslations } from '../features/documents/staff/translations';
import { documentsErrorMessages, documentsTranslations } from '../features/documents/translations';
import { evaluationsErrorMessages } from '../features/evaluations/error-translations';
import { evaluationsStaffTranslations } from '../features/evaluations/staff/translations';
import { evaluationsTranslations } from '../features/evaluations/translations';
import { filesErrorMessages, filesTranslations } from '../features/files/translations';
import { homeTranslations } from '../features/home/translations';
import { importsTranslations } from '../features/imports/translations';
import { mapTranslations } from '../features/map/translations';
import { messagesTranslations } from '../features/messages/translations';
import { monthlySummaryTranslations } from '../features/monthly-summary/translations';
import { notificationsTranslations } from '../features/notifications/translations';
import { sectorsTranslations } from '../features/offers/sectors/translations';
import { offersStaffTranslations } from '../features/offers/staff/translations';
import { offersErrorMessages, offersTranslations } from '../features/offers/translations';
import { payDocumentImportsErrorMessages } from '../features/pay-document-imports/error-translations';
import { payImportsStaffTranslations } from '../features/pay-document-imports/staff/translations';
import {
  payDocumentsErrorMessages,
  payDocumentsTranslations,
} from '../features/pay-documents/translations';
import { payrollExportsStaffTranslations } from '../features/payroll-exports/staff/translations';
import { peopleErrorMessages, peopleTranslations } from '../features/people/staff/translations';
import { personalDataErrorMessages } from '../features/personal-data/error-translations';
import { personalDataStaffTranslations } from '../features/personal-data/staff/translations';
import { personalDataTranslations } from '../features/personal-data/translations';
import { profileTranslations } from '../features/profile/translations';
import { pushTranslations } from '../features/push/translations';
import {
  savedOffersErrorMessages,
  savedOffersTranslations,
} from '../features/saved-offers/translations';
import {
  searchAlertsErrorMessages,
  searchAlertsTranslations,
} from '../features/search-alerts/translations';
import { privacyTranslations } from '../features/settings/privacy/translations';
import { settingsTranslations } from '../features/settings/translations';
import { timeEntriesErrorMessages } from '../features/time-entries/error-translations';
import { timeEntriesStaffTranslations } from '../features/time-entries/staff/translations';
import { timeEntriesTranslations } from '../features/time-entries/translations';
import {
  timeEntryImportsErrorMessages,
  timeEntryImportsStaffTranslations,
} from '../features/time-entry-imports/staff/translations';
import { todayTranslations } from '../features/today/translations';
import { navigationTranslations } from '../navigation/translations';
import { offlineTranslations } from '../offline/translations';
import { commonErrorMessages, commonTranslations } from './translations';

export const namespaces = {
  administration: administrationTranslations,
  advancesStaff: advancesStaffTranslations,
  advances: advancesTranslations,
  applicationsStaff: applicationsStaffTranslations,
  applications: applicationsTranslations,
  assignmentExtensionsStaff: assignmentExtensionsStaffTranslations,
  assignmentsStaff: assignmentsStaffTranslations,
  assignments: assignmentsTranslations,
  audit: auditTranslations,
  totp: totpTranslations,
  auth: authTranslations,
  benefits: benefitsTranslations,
  branches: branchesTranslations,
  capture: captureTranslations,
  communes: communesTranslations,
  config: configTranslations,
  cvBuilder: cvBuilderTranslations,
  cvs: cvsTranslations,
  documentsStaff: documentsStaffTranslations,
  documents: documentsTranslations,
  evaluationsStaff: evaluationsStaffTranslations,
  evaluations: evaluationsTranslations,
  files: filesTranslations,
  home: homeTranslations,
  imports: importsTranslations,
  map: mapTranslations,
  messages: messagesTranslations,
  monthlySummary: monthlySummaryTranslations,
  notifications: notificationsTranslations,
  sectors: sectorsTranslations,
  offersStaff: offersStaffTranslations,
  offers: offersTranslations,
  payImportsStaff: payImportsStaffTranslations,
  payDocuments: payDocumentsTranslations,
  payrollExportsStaff: payrollExportsStaffTranslations,
  people: peopleTranslations,
  personalDataStaff: personalDataStaffTranslations,
  personalData: personalDataTranslations,
  profile: profileTranslations,
  push: pushTranslations,
  savedOffers: savedOffersTranslations,
  searchAlerts: searchAlertsTranslations,
  privacy: privacyTranslations,
  settings: settingsTranslations,
  timeEntriesStaff: timeEntriesStaffTranslations,
  timeEntries: timeEntriesTranslations,
  timeEntryImportsStaff: timeEntryImportsStaffTranslations,
  today: todayTranslations,
  common: commonTranslations,
  navigation: navigationTranslations,
  offline: offlineTranslations,
};

export const errorMessages = {
  ...administrationErrorMessages,
  ...advancesErrorMessages,
  ...applicationsErrorMessages,
  ...assignmentsErrorMessages,
  ...totpErrorMessages,
  ...authErrorMessages,
  ...benefitsErrorMessages,
  ...branchesErrorMessages,
  ...captureErrorMessages,
  ...communesErrorMessages,
  ...cvBuilderErrorMessages,
  ...cvsErrorMessages,
  ...documentsErrorMessages,
  ...evaluationsErrorMessages,
  ...filesErrorMessages,
  ...offersErrorMessages,
  ...payDocumentImportsErrorMessages,
  ...payDocumentsErrorMessages,
  ...peopleErrorMessages,
  ...personalDataErrorMessages,
  ...savedOffersErrorMessages,
  ...searchAlertsErrorMessages,
  ...timeEntriesErrorMessages,
  ...timeEntryImportsErrorMessages,
  ...commonErrorMessages,
};
