export { AdvanceQueueScreen as default } from '../../../features/advances/staff/advance-queue-screen';
