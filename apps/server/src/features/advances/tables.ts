import type { AdvanceStatus } from '@relais/contracts';
import type { Selectable } from 'kysely';

import type { Timestamp } from '../../database/column-types';

export interface AdvancesTables {
  advances: {
    id: string;
    userId: string;
    branchId: string;
    weekStart: string;
    amountCents: number;
    eligibleMaxCents: number;
    note: string | null;
    status: AdvanceStatus;
    refuseReason: string | null;
    createdAt: Timestamp;
    decidedAt: Timestamp | null;
    paidAt: Timestamp | null;
  };
}

export type AdvanceRow = Selectable<AdvancesTables['advances']>;
