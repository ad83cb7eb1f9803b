export { PersonScreen as default } from '../../../features/people/staff/person-screen';
