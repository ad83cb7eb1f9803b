import { captureScreens } from '../support/capture-screens';

captureScreens('saved-offers', [
  { name: 'list', account: 'candidate', path: '/saved', hasQueryStates: true },
  { name: 'list-long-titles', account: 'marie', path: '/saved', isState: true },
  { name: 'list-empty', account: 'emma', path: '/saved', isState: true },
]);
