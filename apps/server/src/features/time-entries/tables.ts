import type { Shift, TimeEntryStatus } from '@relais/contracts';
import type { Generated, Insertable, Selectable } from 'kysely';

import type { Json, Timestamp } from '../../database/column-types';

export interface TimeEntriesTables {
  timeEntries: {
    id: string;
    userId: string;
    branchId: string;
    assignmentId: string;
    /** The date on which the shift starts. */
    workDate: string;
    weekStart: string;
    startTime: string;
    endTime: string;
    breakMinutes: number;
    startsAt: Timestamp;
    endsAt: Timestamp;
    workedMinutes: number;
    /** The assignment's rate when the entry was created. */
    hourlyRateCents: number;
    status: TimeEntryStatus;
    reason: string | null;
    originalShift: Json<Shift> | null;
    /** Incremented by each staff decision. */
    version: Generated<number>;
    createdAt: Timestamp;
  };
}

export type TimeEntryRow = Selectable<TimeEntriesTables['timeEntries']>;
export type NewTimeEntryRow = Insertable<TimeEntriesTables['timeEntries']>;
