import { buildOfferRequest, createOffer } from '../../fixtures';
import { allowAllStaff, allowBranchStaff, allowWorkers } from '../expected-statuses';

async function createOfferInput() {
  return { params: { id: (await createOffer()).id } };
}

export const accessCases = {
  searchOffers: { expected: allowWorkers(200) },
  getOffer: { expected: allowWorkers(200), createInput: createOfferInput },
  listStaffOffers: { expected: allowAllStaff(200) },
  getStaffOffer: { expected: allowBranchStaff(200), createInput: createOfferInput },
  createOffer: {
    expected: allowBranchStaff(201),
    createInput: () => ({ body: buildOfferRequest() }),
  },
  updateOffer: {
    expected: allowBranchStaff(200),
    createInput: async () => ({ ...(await createOfferInput()), body: buildOfferRequest() }),
  },
  closeOffer: { expected: allowBranchStaff(200), createInput: createOfferInput },
};
