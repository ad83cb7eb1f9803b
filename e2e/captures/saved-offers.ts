import { defineCaptures } from '../support/captures';

export const savedOffersCaptures = defineCaptures('saved-offers', [
  { name: 'list', account: 'candidate', path: '/saved', hasQueryStates: true },
  { name: 'list-long-titles', account: 'marie', path: '/saved', isState: true },
  { name: 'list-empty', account: 'emma', path: '/saved', isState: true },
]);
