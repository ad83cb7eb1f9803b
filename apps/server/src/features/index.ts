import type { Feature } from '../feature';
import { authFeature } from './auth/routes';
import { branchesFeature } from './branches/routes';
import { communesFeature } from './communes/routes';
import { configFeature } from './config/routes';
import { documentsFeature } from './documents/routes';
import { filesFeature } from './files/routes';
import { notificationsFeature } from './notifications/routes';
import { profileFeature } from './profile/routes';

export const features: Feature[] = [
  authFeature,
  branchesFeature,
  communesFeature,
  configFeature,
  documentsFeature,
  filesFeature,
  notificationsFeature,
  profileFeature,
];
