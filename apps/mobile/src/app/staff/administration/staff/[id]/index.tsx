export { StaffMemberScreen as default } from '../../../../../features/administration/staff-members/staff-member-screen';
