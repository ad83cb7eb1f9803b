export { RequestDeletionScreen as default } from '../../../features/personal-data/request-deletion-screen';
