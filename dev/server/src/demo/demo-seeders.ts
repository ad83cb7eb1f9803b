import type { DemoAgency } from './demo-agency';
import { seedAdvances } from './seeders/seed-advances';
import { seedAssignments } from './seeders/seed-assignments';
import { seedDocuments } from './seeders/seed-documents';
import { seedEvaluations } from './seeders/seed-evaluations';
import { seedProfiles } from './seeders/seed-profiles';
import { seedTimeEntries } from './seeders/seed-time-entries';

/** In dependency order. */
export const demoSeeders: ((agency: DemoAgency) => Promise<void>)[] = [
  seedProfiles,
  seedDocuments,
  seedAssignments,
  seedTimeEntries,
  seedAdvances,
  seedEvaluations,
];
