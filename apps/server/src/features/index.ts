import type { Feature } from '../feature';
import { authFeature } from './auth/routes';
import { branchesFeature } from './branches/routes';
import { communesFeature } from './communes/routes';
import { configFeature } from './config/routes';
import { documentsFeature } from './documents/routes';
import { filesFeature } from './files/routes';
import { messagesFeature } from './messages/routes';
import { notificationsFeature } from './notifications/routes';
import { peopleFeature } from './people/routes';
import { profileFeature } from './profile/routes';
import { pushFeature } from './push/routes';

export const features: Feature[] = [
  authFeature,
  branchesFeature,
  communesFeature,
  configFeature,
  documentsFeature,
  filesFeature,
  messagesFeature,
  notificationsFeature,
  peopleFeature,
  profileFeature,
  pushFeature,
];
