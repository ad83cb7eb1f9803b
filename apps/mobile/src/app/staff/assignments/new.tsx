export { NewAssignmentScreen as default } from '../../../features/assignments/staff/new-assignment-screen';
