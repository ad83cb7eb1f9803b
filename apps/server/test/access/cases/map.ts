import { allowWorkers } from '../expected-statuses';

export const accessCases = {
  getOfferMap: { expected: allowWorkers(200) },
  listCommuneOffers: {
    expected: allowWorkers(200),
    createInput: () => ({ params: { code: '69123' } }),
  },
};
