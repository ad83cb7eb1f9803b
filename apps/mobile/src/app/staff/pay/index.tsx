export { StaffPayScreen as default } from '../../../features/pay-documents/staff/staff-pay-screen';
