import type { DemoAgency } from './demo-agency';
import { seedDocuments } from './seeders/seed-documents';
import { seedProfiles } from './seeders/seed-profiles';

/** In dependency order. */
export const demoSeeders: ((agency: DemoAgency) => Promise<void>)[] = [seedProfiles, seedDocuments];
