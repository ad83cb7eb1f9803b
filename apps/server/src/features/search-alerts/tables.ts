import type { ContractType, Sector } from '@relais/contracts';

import type { Timestamp } from '../../database/column-types';

export interface SearchAlertsTables {
  searchAlerts: {
    id: string;
    userId: string;
    keyword: string | null;
    sectors: Sector[];
    contractTypes: ContractType[];
    /** The centre of the search. The phone's position is never stored. */
    communeCode: string;
    radiusKm: number;
    /** An offer with a higher `sequenceNumber` is new to this alert. */
    lastOfferSequenceNumber: number;
    /** In the time zone of the user's branch. */
    nextCheckDate: string;
    createdAt: Timestamp;
  };
}
