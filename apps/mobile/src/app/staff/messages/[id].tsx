export { StaffThreadScreen as default } from '../../../features/messages/staff/staff-thread-screen';
