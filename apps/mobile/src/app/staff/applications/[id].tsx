export { StaffApplicationScreen as default } from '../../../features/applications/staff/staff-application-screen';
