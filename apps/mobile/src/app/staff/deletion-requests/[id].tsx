export { DeletionRequestScreen as default } from '../../../features/personal-data/staff/deletion-request-screen';
