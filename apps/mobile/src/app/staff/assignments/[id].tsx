export { StaffAssignmentScreen as default } from '../../../features/assignments/staff/staff-assignment-screen';
