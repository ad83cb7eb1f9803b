import type { Clock } from '../services/app-services';

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  waitForDuration: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
};
