import type { DemoAgency } from './demo-agency';
import { seedAdvances } from './seeders/seed-advances';
import { seedApplications } from './seeders/seed-applications';
import { seedAssignments } from './seeders/seed-assignments';
import { seedCvs } from './seeders/seed-cvs';
import { seedDocuments } from './seeders/seed-documents';
import { seedEvaluations } from './seeders/seed-evaluations';
import { seedOffers } from './seeders/seed-offers';
import { seedProfiles } from './seeders/seed-profiles';
import { seedTimeEntries } from './seeders/seed-time-entries';

/** In dependency order. */
export const demoSeeders: ((agency: DemoAgency) => Promise<void>)[] = [
  seedProfiles,
  seedCvs,
  seedOffers,
  seedApplications,
  seedDocuments,
  seedAssignments,
  seedTimeEntries,
  seedAdvances,
  seedEvaluations,
];
