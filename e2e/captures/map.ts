import { defineCaptures } from '../support/captures';
import { pressButton } from '../support/open-app';

const MAP = { account: 'candidate', path: '/map' };

export const mapCaptures = defineCaptures('map', [
  { ...MAP, name: 'overview', hasQueryStates: true },
  {
    ...MAP,
    name: 'cluster',
    isState: true,
    interact: (page) => pressButton(page, /^Lyon.*, \d+ offres$/),
  },
  {
    ...MAP,
    name: 'commune',
    isState: true,
    interact: (page) => pressButton(page, /^Vénissieux à/),
  },
  { ...MAP, name: 'wide-radius', path: '/map?radiusKm=200&sector=logistics', isState: true },
  { ...MAP, name: 'empty', path: '/map?keyword=astronaute', isState: true },
]);
