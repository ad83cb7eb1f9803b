export { InviteStaffScreen as default } from '../../../../features/administration/staff-members/staff-editor-screens';
