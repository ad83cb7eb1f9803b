export { StaffLayout as default } from '../../navigation/staff/staff-layout';

export const unstable_settings = { anchor: 'index' };
