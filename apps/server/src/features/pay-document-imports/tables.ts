import type {
  PayDocumentKind,
  PayImport,
  PayImportItem,
  PayImportItemErrorCode,
} from '@relais/contracts';
import type { Generated, Selectable } from 'kysely';

import type { Timestamp } from '../../database/column-types';

export interface PayDocumentImportsTables {
  /** Holds no personal data. */
  payImports: {
    id: string;
    /** The only user who reaches the import. */
    staffId: string;
    kind: PayDocumentKind;
    period: string;
    status: PayImport['status'];
    errorCode: NonNullable<PayImport['errorCode']> | null;
    pageCount: Generated<number>;
    readPageCount: Generated<number>;
    /** The pages saved as items. An interrupted job resumes at this page index. */
    splitPageCount: Generated<number>;
    publishedCount: Generated<number>;
    expiresAt: Timestamp;
  };
  /** An uploaded file, until it is split. Page indexes run across all the files of an import. */
  payImportSources: {
    fileId: string;
    importId: string;
    sequenceNumber: Generated<number>;
    /** Null until the job has counted the pages. */
    startPageIndex: number | null;
    pageCount: number | null;
  };
  /** A future pay document. Publishing it deletes the row. */
  payImportItems: {
    id: Generated<string>;
    importId: string;
    fileId: string | null;
    sourceFileName: string;
    startPageIndex: number;
    firstPageNumber: number;
    pageCount: number;
    payrollNumbers: string[];
    netPayAmountsCents: number[];
    /** The workers whose data the pages hold; the purge of any of them deletes the item. */
    mentionedUserIds: string[];
    userId: string | null;
    assignmentId: string | null;
    matchSource: PayImportItem['matchSource'];
    /** Why the job found no owner. Duplicates are derived on each read. */
    errorCode: PayImportItemErrorCode | null;
    isDuplicateAccepted: Generated<boolean>;
    isDiscarded: Generated<boolean>;
  };
}

export type PayImportRow = Selectable<PayDocumentImportsTables['payImports']>;
export type PayImportItemRow = Selectable<PayDocumentImportsTables['payImportItems']>;
