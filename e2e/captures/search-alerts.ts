import { defineCaptures } from '../support/captures';
import { pressButton } from '../support/open-app';

const ALERT_LIST = { account: 'candidate', path: '/saved?tab=alerts' };

export const searchAlertsCaptures = defineCaptures('search-alerts', [
  { ...ALERT_LIST, name: 'list', hasQueryStates: true },
  { ...ALERT_LIST, name: 'list-long-titles', account: 'marie', isState: true },
  { ...ALERT_LIST, name: 'list-empty', account: 'emma', isState: true },
  {
    ...ALERT_LIST,
    name: 'delete-sheet',
    isState: true,
    interact: (page) => pressButton(page, /^Supprimer l’alerte/),
  },
  {
    name: 'create-sheet',
    account: 'candidate',
    path: '/offers',
    interact: (page) => pressButton(page, 'M’alerter'),
  },
  {
    name: 'search',
    route: '/search-alerts/[id]',
    hasQueryStates: true,
    account: 'candidate',
    path: async ({ client }) => `/search-alerts/${(await client.listSearchAlerts()).items[0].id}`,
  },
]);
