export { UpdateRequiredScreen as default } from '../features/config/update-required-screen';
