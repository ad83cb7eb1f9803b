export { ReviewQueueScreen as default } from '../../../features/documents/staff/review-queue-screen';
