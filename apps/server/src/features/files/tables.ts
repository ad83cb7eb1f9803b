import type { FilePurpose } from '@relais/contracts';
import type { Generated } from 'kysely';

import type { Timestamp } from '../../database/column-types';

export interface FilesTables {
  files: {
    id: string;
    uploaderId: string;
    purpose: FilePurpose;
    fileName: string;
    contentType: string;
    sizeBytes: number;
    storageKey: string;
    createdAt: Timestamp;
  };
  /** A record's use of a file. It keeps the file stored and decides who may read it. */
  fileReferences: {
    fileId: string;
    resourceId: string;
    /** The person whose record it is. The staff of their branch may read the file. */
    userId: string;
    /** One more branch whose staff may read the file. */
    branchId: string | null;
    isVisibleToUser: Generated<boolean>;
  };
}
