export { AssignmentListScreen as default } from '../../../features/assignments/assignment-list-screen';
