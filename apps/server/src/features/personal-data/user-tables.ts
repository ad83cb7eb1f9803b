import { sql, type RawBuilder } from 'kysely';

import type { Tables } from '../../database/tables';

/** Conditions on the rows whose `user_id` is the user. An absent condition matches no row. */
interface UserTableRule {
  purgedRows?: RawBuilder<unknown>;
  exportedRows?: RawBuilder<unknown>;
}

const ALL_ROWS = sql`true`;
const PURGED_AND_EXPORTED = { purgedRows: ALL_ROWS, exportedRows: ALL_ROWS };
/** Credentials, and copies of other rows. */
const PURGED_ONLY = { purgedRows: ALL_ROWS };
/** The table references only staff, who are deactivated and never purged. */
const STAFF_ONLY = {};
/** `purge-user.ts` has a statement of its own for the table. */
const PURGED_SEPARATELY = {};

/** Every table that references `users` (a test checks it), in deletion order. */
export const USER_TABLE_RULES: Partial<Record<keyof Tables, UserTableRule>> = {
  profiles: PURGED_AND_EXPORTED,
  cvs: PURGED_AND_EXPORTED,
  cvContents: PURGED_AND_EXPORTED,
  savedOffers: PURGED_AND_EXPORTED,
  searchAlerts: PURGED_AND_EXPORTED,
  applications: PURGED_AND_EXPORTED,
  documents: PURGED_AND_EXPORTED,
  messages: PURGED_AND_EXPORTED,
  notifications: PURGED_AND_EXPORTED,
  mutedPushCategories: PURGED_AND_EXPORTED,
  evaluations: PURGED_AND_EXPORTED,
  certificateRequests: PURGED_AND_EXPORTED,

  authSessions: PURGED_ONLY,
  emailCodes: PURGED_ONLY,
  creationRequests: PURGED_ONLY,
  messageThreads: PURGED_ONLY,
  timeEntryImportRows: PURGED_ONLY,

  // Pay documents and the payroll records behind them are retained.
  assignments: { exportedRows: ALL_ROWS },
  timeEntries: { purgedRows: sql`status = 'rejected'`, exportedRows: ALL_ROWS },
  advances: { purgedRows: sql`status not in ('approved', 'paid')`, exportedRows: ALL_ROWS },
  payDocuments: { exportedRows: sql`revoked_at is null` },

  files: PURGED_SEPARATELY,
  fileReferences: PURGED_SEPARATELY,
  auditEvents: PURGED_SEPARATELY,
  payImportItems: PURGED_SEPARATELY,

  staffBranches: STAFF_ONLY,
  totpCredentials: STAFF_ONLY,
  applicationEvents: STAFF_ONLY,
  payImports: STAFF_ONLY,
  timeEntryImports: STAFF_ONLY,
};
