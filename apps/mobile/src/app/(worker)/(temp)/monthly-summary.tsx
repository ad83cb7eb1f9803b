export { MonthlySummaryScreen as default } from '../../../features/monthly-summary/monthly-summary-screen';
