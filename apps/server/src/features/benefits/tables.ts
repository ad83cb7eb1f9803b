import type { Benefit } from '@relais/contracts';

import type { Timestamp } from '../../database/column-types';

export interface BenefitsTables {
  benefits: Omit<Benefit, 'updatedAt'> & { updatedAt: Timestamp };
}
