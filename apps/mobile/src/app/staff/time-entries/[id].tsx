export { StaffTimesheetScreen as default } from '../../../features/time-entries/staff/staff-timesheet-screen';
