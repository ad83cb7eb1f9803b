export { EditAssignmentScreen as default } from '../../../features/assignments/staff/edit-assignment-screen';
