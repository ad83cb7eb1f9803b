import type { Generated } from 'kysely';

import type { Timestamp } from '../../database/column-types';

export interface CvsTables {
  cvs: {
    id: string;
    /** A user's current CV has their highest value. */
    sequenceNumber: Generated<number>;
    userId: string;
    fileId: string;
    uploadedAt: Timestamp;
  };
}
