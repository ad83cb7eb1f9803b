import type { BranchFields, OpeningPeriod } from '@relais/contracts';

import type { Json } from '../../database/column-types';

export interface BranchesTables {
  branches: {
    id: string;
    name: string;
    address: string;
    communeCode: string;
    phone: string;
    timeZone: BranchFields['timeZone'];
    openingHours: Json<OpeningPeriod[]>;
  };
}
