import type { ContractType, OfferStatus, Sector } from '@relais/contracts';
import type { Generated } from 'kysely';

import type { Timestamp } from '../../database/column-types';

export interface OffersTables {
  offers: {
    id: string;
    /** The order of insertion. `createdAt` differs: an imported offer keeps its publication date. */
    sequenceNumber: Generated<number>;
    branchId: string;
    /** The France Travail id of an imported offer. */
    externalId: string | null;
    status: Generated<OfferStatus>;
    title: string;
    clientName: string | null;
    description: string;
    requirements: string[];
    sector: Sector;
    contractType: ContractType;
    communeCode: string;
    /** `city`, `latitude` and `longitude` are copied from the commune, so a search has no join. */
    city: string;
    latitude: number;
    longitude: number;
    payMinCents: number | null;
    payMaxCents: number | null;
    weeklyMinutes: number | null;
    startDate: string | null;
    searchVector: string;
    createdAt: Timestamp;
  };
  /** The search vocabulary. */
  offerWords: {
    word: string;
    /** Ranks the corrections of a typo. */
    titleCount: number;
    /** `word` with its accents, when a title has them. */
    titleSpelling: string | null;
  };
}
