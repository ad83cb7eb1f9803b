export { SearchAlertScreen as default } from '../../../features/search-alerts/search-alert-screen';
