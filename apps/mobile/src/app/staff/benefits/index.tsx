export { StaffBenefitsScreen as default } from '../../../features/benefits/staff/staff-benefits-screen';
