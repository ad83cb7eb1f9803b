export { DeviceListScreen as default } from '../../../features/settings/device-list-screen';
