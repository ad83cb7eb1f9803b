import { authErrorMessages, authTranslations } from '../features/auth/translations';
import { branchesErrorMessages, branchesTranslations } from '../features/branches/translations';
import { captureErrorMessages, captureTranslations } from '../features/capture/translations';
import { communesErrorMessages, communesTranslations } from '../features/communes/translations';
import { documentsErrorMessages, documentsTranslations } from '../features/documents/translations';
import { filesErrorMessages, filesTranslations } from '../features/files/translations';
import { homeTranslations } from '../features/home/translations';
import { notificationsTranslations } from '../features/notifications/translations';
import { sectorsTranslations } from '../features/offers/sectors/translations';
import { peopleErrorMessages, peopleTranslations } from '../features/people/staff/translations';
import { profileTranslations } from '../features/profile/translations';
import { settingsTranslations } from '../features/settings/translations';
import { navigationTranslations } from '../navigation/translations';
import { offlineTranslations } from '../offline/translations';
import { commonErrorMessages, commonTranslations } from './translations';

export const namespaces = {
  auth: authTranslations,
  branches: branchesTranslations,
  capture: captureTranslations,
  communes: communesTranslations,
  documents: documentsTranslations,
  files: filesTranslations,
  home: homeTranslations,
  notifications: notificationsTranslations,
  sectors: sectorsTranslations,
  people: peopleTranslations,
  profile: profileTranslations,
  settings: settingsTranslations,
  common: commonTranslations,
  navigation: navigationTranslations,
  offline: offlineTranslations,
};

export const errorMessages = {
  ...authErrorMessages,
  ...branchesErrorMessages,
  ...captureErrorMessages,
  ...communesErrorMessages,
  ...documentsErrorMessages,
  ...filesErrorMessages,
  ...peopleErrorMessages,
  ...commonErrorMessages,
};
