import { advancesErrorMessages } from '../features/advances/error-translations';
import { applicationsStaffTranslations } from '../features/applications/staff/translations';
import {
  applicationsErrorMessages,
  applicationsTranslations,
} from '../features/applications/translations';
import { assignmentsErrorMessages } from '../features/assignments/error-translations';
import { authErrorMessages, authTranslations } from '../features/auth/translations';
import { branchesErrorMessages, branchesTranslations } from '../features/branches/translations';
import { captureErrorMessages, captureTranslations } from '../features/capture/translations';
import { communesErrorMessages, communesTranslations } from '../features/communes/translations';
import { cvsErrorMessages, cvsTranslations } from '../features/cvs/translations';
import { documentsStaffTranslations } from '../features/documents/staff/translations';
import { documentsErrorMessages, documentsTranslations } from '../features/documents/translations';
import { evaluationsErrorMessages } from '../features/evaluations/error-translations';
import { filesErrorMessages, filesTranslations } from '../features/files/translations';
import { homeTranslations } from '../features/home/translations';
import { notificationsTranslations } from '../features/notifications/translations';
import { sectorsTranslations } from '../features/offers/sectors/translations';
import { offersStaffTranslations } from '../features/offers/staff/translations';
import { offersErrorMessages, offersTranslations } from '../features/offers/translations';
import { peopleErrorMessages, peopleTranslations } from '../features/people/staff/translations';
import { profileTranslations } from '../features/profile/translations';
import { settingsTranslations } from '../features/settings/translations';
import { timeEntriesErrorMessages } from '../features/time-entries/error-translations';
import { navigationTranslations } from '../navigation/translations';
import { offlineTranslations } from '../offline/translations';
import { commonErrorMessages, commonTranslations } from './translations';

export const namespaces = {
  applicationsStaff: applicationsStaffTranslations,
  applications: applicationsTranslations,
  auth: authTranslations,
  branches: branchesTranslations,
  capture: captureTranslations,
  communes: communesTranslations,
  cvs: cvsTranslations,
  documentsStaff: documentsStaffTranslations,
  documents: documentsTranslations,
  files: filesTranslations,
  home: homeTranslations,
  notifications: notificationsTranslations,
  sectors: sectorsTranslations,
  offersStaff: offersStaffTranslations,
  offers: offersTranslations,
  people: peopleTranslations,
  profile: profileTranslations,
  settings: settingsTranslations,
  common: commonTranslations,
  navigation: navigationTranslations,
  offline: offlineTranslations,
};

export const errorMessages = {
  ...advancesErrorMessages,
  ...applicationsErrorMessages,
  ...assignmentsErrorMessages,
  ...authErrorMessages,
  ...branchesErrorMessages,
  ...captureErrorMessages,
  ...communesErrorMessages,
  ...cvsErrorMessages,
  ...documentsErrorMessages,
  ...evaluationsErrorMessages,
  ...filesErrorMessages,
  ...offersErrorMessages,
  ...peopleErrorMessages,
  ...timeEntriesErrorMessages,
  ...commonErrorMessages,
};
