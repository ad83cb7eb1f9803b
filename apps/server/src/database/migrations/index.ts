import type { RawBuilder } from 'kysely';

import { accountsMigration } from './001-accounts';
import { filesMigration } from './002-files';
import { notificationsMigration } from './003-notifications';
import { offersMigration } from './004-offers';
import { cvsMigration } from './005-cvs';
import { applicationsMigration } from './006-applications';
import { documentsMigration } from './007-documents';
import { messagesMigration } from './008-messages';
import { pushMigration } from './009-push';
import { assignmentsMigration } from './010-assignments';
import { timeEntriesMigration } from './011-time-entries';
import { advancesMigration } from './012-advances';
import { evaluationsMigration } from './013-evaluations';
import { payDocumentsMigration } from './014-pay-documents';
import { benefitsMigration } from './015-benefits';
import { rateLimitsMigration } from './016-rate-limits';
import { deletionMigration } from './017-deletion';
import { administrationMigration } from './018-administration';
import { payDocumentImportsMigration } from './020-pay-document-imports';
import { timeEntryImportsMigration } from './021-time-entry-imports';
import { cvContentsMigration } from './022-cv-contents';
import { savedOffersMigration } from './023-saved-offers';
import { searchAlertsMigration } from './024-search-alerts';

/** Applied in name order. A released migration is never edited: add another one. */
export const migrations: Record<string, RawBuilder<unknown>> = {
  '001-accounts': accountsMigration,
  '002-files': filesMigration,
  '003-notifications': notificationsMigration,
  '004-offers': offersMigration,
  '005-cvs': cvsMigration,
  '006-applications': applicationsMigration,
  '007-documents': documentsMigration,
  '008-messages': messagesMigration,
  '009-push': pushMigration,
  '010-assignments': assignmentsMigration,
  '011-time-entries': timeEntriesMigration,
  '012-advances': advancesMigration,
  '013-evaluations': evaluationsMigration,
  '014-pay-documents': payDocumentsMigration,
  '015-benefits': benefitsMigration,
  '016-rate-limits': rateLimitsMigration,
  '017-deletion': deletionMigration,
  '018-administration': administrationMigration,
  '020-pay-document-imports': payDocumentImportsMigration,
  '021-time-entry-imports': timeEntryImportsMigration,
  '022-cv-contents': cvContentsMigration,
  '023-saved-offers': savedOffersMigration,
  '024-search-alerts': searchAlertsMigration,
};
