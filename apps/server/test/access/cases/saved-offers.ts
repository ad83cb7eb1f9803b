import { createSavedOffer } from '../../fixtures';
import { allowWorkers } from '../expected-statuses';

async function createInput({ owner }) {
  return { params: { id: (await createSavedOffer(owner)).id } };
}

export const accessCases = {
  listSavedOffers: { expected: allowWorkers(200) },
  getSavedOfferIds: { expected: allowWorkers(200) },
  saveOffer: { expected: allowWorkers(204), createInput },
  removeSavedOffer: { expected: allowWorkers(204), createInput },
};
