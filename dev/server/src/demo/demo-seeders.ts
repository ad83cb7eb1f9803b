import type { DemoAgency } from './demo-agency';
import { seedAdministration } from './seeders/seed-administration';
import { seedAdvances } from './seeders/seed-advances';
import { seedApplications } from './seeders/seed-applications';
import { seedAssignments } from './seeders/seed-assignments';
import { seedBenefits } from './seeders/seed-benefits';
import { seedCvs } from './seeders/seed-cvs';
import { seedDocuments } from './seeders/seed-documents';
import { seedEvaluations } from './seeders/seed-evaluations';
import { seedMessages } from './seeders/seed-messages';
import { seedOffers } from './seeders/seed-offers';
import { seedPayDocumentImports } from './seeders/seed-pay-document-imports';
import { seedPayDocuments } from './seeders/seed-pay-documents';
import { seedPersonalData } from './seeders/seed-personal-data';
import { seedProfiles } from './seeders/seed-profiles';
import { seedSavedOffers } from './seeders/seed-saved-offers';
import { seedSearchAlerts } from './seeders/seed-search-alerts';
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
  seedPayDocuments,
  seedBenefits,
  seedMessages,
  seedAdministration,
  seedPayDocumentImports,
  seedPersonalData,
  seedSavedOffers,
  seedSearchAlerts,
];
