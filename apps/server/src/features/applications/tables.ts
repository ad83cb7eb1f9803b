import type { ApplicationStatus, Interview } from '@relais/contracts';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Json, Timestamp } from '../../database/column-types';

export interface ApplicationsTables {
  applications: {
    id: string;
    offerId: string;
    userId: string;
    /** The offer's branch, which answers the application; it may not be the applicant's. */
    branchId: string;
    cvFileId: string;
    message: string | null;
    status: ApplicationStatus;
    /** isApplicationOpen(status), computed by PostgreSQL. */
    isOpen: GeneratedAlways<boolean>;
    interview: Json<Interview> | null;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
  applicationEvents: {
    applicationId: string;
    sequenceNumber: Generated<number>;
    status: ApplicationStatus;
    staffId: string | null;
    createdAt: Timestamp;
  };
}
