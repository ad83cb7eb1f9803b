export { HoursQueueScreen as default } from '../../../features/time-entries/staff/hours-queue-screen';
