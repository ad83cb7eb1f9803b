import type { Feature } from '../../feature';
import { deleteExpiredCountersJob } from './delete-expired-counters';

export const rateLimitsFeature: Feature = { routeHandlers: [], jobs: [deleteExpiredCountersJob] };
