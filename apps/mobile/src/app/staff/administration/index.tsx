export { AdministrationScreen as default } from '../../../features/administration/administration-screen';
