import type { Clock } from '@relais/server/services';

/** Advances 1 ms at each reading, so that successive events have distinct, ordered times. */
export class FakeClock implements Clock {
  private timeMs: number;

  constructor(startTime: string | Date) {
    this.timeMs = new Date(startTime).getTime();
  }

  getCurrentTime(): Date {
    return new Date(this.timeMs++);
  }

  setCurrentTime(time: string | Date): void {
    this.timeMs = new Date(time).getTime();
  }

  advanceTime({ days = 0, minutes = 0 }: { days?: number; minutes?: number }): void {
    this.timeMs += (days * 24 * 60 + minutes) * 60_000;
  }
}
