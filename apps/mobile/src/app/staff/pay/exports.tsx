export { PayrollExportsScreen as default } from '../../../features/payroll-exports/staff/payroll-exports-screen';
