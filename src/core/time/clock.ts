export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** How far the device's zone is ahead of UTC. */
  utcOffsetMinutes(): number;
}

export const deviceClock: Clock = {
  now: () => Date.now(),
  utcOffsetMinutes: () => -new Date().getTimezoneOffset(),
};
