import type { Clock } from '../src/platform/clock.ts';

export interface FakeClock extends Clock {
  set(time: Date | string): void;
  advance(durationMs: number): void;
}

/** Stands still until it is set or advanced. */
export function createFakeClock(initialTime: Date | string): FakeClock {
  let timeMs = new Date(initialTime).getTime();
  return {
    now: () => new Date(timeMs),
    set: time => {
      timeMs = new Date(time).getTime();
    },
    advance: durationMs => {
      timeMs += durationMs;
    },
  };
}
