import type { AdvancesTables } from '../features/advances/tables';
import type { ApplicationsTables } from '../features/applications/tables';
import type { AssignmentsTables } from '../features/assignments/tables';
import type { AuditTables } from '../features/audit/tables';
import type { AuthTables } from '../features/auth/tables';
import type { BenefitsTables } from '../features/benefits/tables';
import type { BranchesTables } from '../features/branches/tables';
import type { CommunesTables } from '../features/communes/tables';
import type { CvBuilderTables } from '../features/cv-builder/tables';
import type { CvsTables } from '../features/cvs/tables';
import type { DocumentsTables } from '../features/documents/tables';
import type { EvaluationsTables } from '../features/evaluations/tables';
import type { FilesTables } from '../features/files/tables';
import type { MessagesTables } from '../features/messages/tables';
import type { NotificationsTables } from '../features/notifications/tables';
import type { OffersTables } from '../features/offers/tables';
import type { PayDocumentImportsTables } from '../features/pay-document-imports/tables';
import type { PayDocumentsTables } from '../features/pay-documents/tables';
import type { ProfileTables } from '../features/profile/tables';
import type { PushTables } from '../features/push/tables';
import type { RateLimitsTables } from '../features/rate-limits/tables';
import type { SavedOffersTables } from '../features/saved-offers/tables';
import type { SearchAlertsTables } from '../features/search-alerts/tables';
import type { TimeEntriesTables } from '../features/time-entries/tables';
import type { TimeEntryImportsTables } from '../features/time-entry-imports/tables';
import type { IdempotencyTables } from './idempotency';

export interface Tables
  extends
    AdvancesTables,
    ApplicationsTables,
    AssignmentsTables,
    AuditTables,
    AuthTables,
    BenefitsTables,
    BranchesTables,
    CommunesTables,
    CvBuilderTables,
    CvsTables,
    DocumentsTables,
    EvaluationsTables,
    FilesTables,
    MessagesTables,
    NotificationsTables,
    OffersTables,
    PayDocumentImportsTables,
    PayDocumentsTables,
    ProfileTables,
    PushTables,
    RateLimitsTables,
    SavedOffersTables,
    SearchAlertsTables,
    TimeEntriesTables,
    TimeEntryImportsTables,
    IdempotencyTables {}
