export { StaffAssignmentListScreen as default } from '../../../features/assignments/staff/staff-assignment-list-screen';
