export { StaffMenuScreen as default } from '../../navigation/staff/staff-menu-screen';
