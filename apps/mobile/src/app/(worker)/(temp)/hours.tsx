export { HoursScreen as default } from '../../../features/time-entries/hours-screen';
