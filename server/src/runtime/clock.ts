/** All expiry logic reads this clock, never SQL `now()`. */
export interface ServerClock {
  getWallTimeMs(): number;
}

export const systemClock: ServerClock = { getWallTimeMs: () => Date.now() };

export function getDate(clock: ServerClock, offsetMs = 0): Date {
  return new Date(clock.getWallTimeMs() + offsetMs);
}
