import type { DemoAgency } from './demo-agency';
import { seedProfiles } from './seeders/seed-profiles';

/** In dependency order. */
export const demoSeeders: ((agency: DemoAgency) => Promise<void>)[] = [seedProfiles];
