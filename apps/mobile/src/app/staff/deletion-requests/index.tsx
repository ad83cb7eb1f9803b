export { DeletionQueueScreen as default } from '../../../features/personal-data/staff/deletion-queue-screen';
