import type { Sector, UsualHours } from '@relais/contracts';
import type { ColumnType, Selectable } from 'kysely';

import type { Json, Timestamp } from '../../database/column-types';

export interface PreviousRate {
  hourlyRateCents: number;
  /** The first day of the next rate. */
  changeDate: string;
}

export interface AssignmentsTables {
  assignments: {
    id: string;
    userId: string;
    branchId: string;
    applicationId: string | null;
    clientName: string;
    /** Groups the spellings of one `clientName`. */
    clientKey: string;
    jobTitle: string;
    startDate: string;
    endDate: string;
    hourlyRateCents: number;
    /** Oldest first. */
    previousRates: ColumnType<PreviousRate[], never, string>;
    sector: Sector | null;
    city: string | null;
    address: string | null;
    usualHours: Json<UsualHours> | null;
    contactName: string | null;
    contactPhone: string | null;
    instructions: string | null;
    createdAt: Timestamp;
    cancelledAt: Timestamp | null;
  };
}

export type AssignmentRow = Selectable<AssignmentsTables['assignments']>;
