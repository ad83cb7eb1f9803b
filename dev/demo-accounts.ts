export const DEMO_PASSWORD = 'Relais2027';

export const DEMO_EMAILS = {
  candidate: 'candidate@example.com',
  temp: 'temp@example.com',
  staff: 'staff@example.com',
  administrator: 'admin@example.com',
  otherBranchStaff: 'staff.other@example.com',
};

export type DemoAccount = keyof typeof DEMO_EMAILS;
