export { DeletionPendingScreen as default } from '../features/personal-data/deletion-pending-screen';
