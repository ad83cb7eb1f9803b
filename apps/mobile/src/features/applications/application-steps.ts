import type { ApplicationStatus } from '@relais/contracts';

/** Sent, viewed, interview, answer. */
export const APPLICATION_STEP_COUNT = 4;

export type UpcomingStep = 'viewed' | 'interview' | 'answer';

const UPCOMING_STEPS: Partial<Record<ApplicationStatus, UpcomingStep[]>> = {
  sent: ['viewed', 'interview', 'answer'],
  viewed: ['interview', 'answer'],
  interview: ['answer'],
};

export function listUpcomingSteps(status: ApplicationStatus): UpcomingStep[] {
  return UPCOMING_STEPS[status] ?? [];
}
