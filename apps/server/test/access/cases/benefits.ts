import { randomUUID } from 'node:crypto';

import { BENEFIT_FIELDS, createBenefit } from '../../fixtures';
import { allowAllStaff, allowSignedIn } from '../expected-statuses';

export const accessCases = {
  listBenefits: { expected: { ...allowSignedIn(200), candidate: 403 } },
  saveBenefit: {
    expected: allowAllStaff(200),
    createInput: () => ({ params: { id: randomUUID() }, body: BENEFIT_FIELDS }),
  },
  deleteBenefit: {
    expected: allowAllStaff(204),
    createInput: async ({ staff }) => ({ params: { id: (await createBenefit(staff)).id } }),
  },
};
