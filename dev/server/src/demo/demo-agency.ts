import type { AuthenticatedUser } from '@relais/server/features/auth/authenticate-user';
import type { Services } from '@relais/server/services';
import type { Duration } from 'date-fns';
import { sub } from 'date-fns/sub';

import { FakeClock } from '../fakes/fake-clock';
import type { DemoBranchKey } from './demo-branches';
import type { DemoPersonKey } from './demo-people';

export const DEMO_TIME_ZONE = 'Europe/Paris';

/** Usable as the `user` argument of an operation. */
export type DemoUser = AuthenticatedUser & { firstName: string; lastName: string };

/** The input of each seeder. Dates are relative to `today`, so the demo is current on any day. */
export interface DemoAgency {
  services: Services;
  today: string;
  branchIds: Record<DemoBranchKey, string>;
  users: Record<DemoPersonKey, DemoUser>;
}

/** Services whose clock is `age` earlier, to run an operation in the past. */
export function createPastServices(services: Services, age: Duration): Services {
  return { ...services, clock: new FakeClock(sub(services.clock.getCurrentTime(), age)) };
}
