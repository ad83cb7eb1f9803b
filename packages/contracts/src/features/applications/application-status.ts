export const APPLICATION_STATUSES = [
  'sent',
  'viewed',
  'interview',
  'accepted',
  'rejected',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export function canWithdrawApplication(status: ApplicationStatus): boolean {
  return status === 'sent' || status === 'viewed';
}

/** An open application awaits the branch's decision. */
export function isApplicationOpen(status: ApplicationStatus): boolean {
  return status === 'sent' || status === 'viewed' || status === 'interview';
}
