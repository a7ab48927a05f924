import type { Clock } from "../../src/platform/services";

export type FakeClock = Clock & {
  setTime(isoInstant: string): void;
  advanceTime(milliseconds: number): void;
  setTimeZone(timeZone: string): void;
};

export function createFakeClock(
  isoInstant = "2027-01-14T12:00:00.000Z",
  timeZone = "UTC",
): FakeClock {
  let currentTime = Date.parse(isoInstant);
  let currentTimeZone = timeZone;
  return {
    getTime: () => currentTime,
    getTimeZone: () => currentTimeZone,
    setTime(nextIsoInstant) {
      currentTime = Date.parse(nextIsoInstant);
    },
    advanceTime(milliseconds) {
      currentTime += milliseconds;
    },
    setTimeZone(nextTimeZone) {
      currentTimeZone = nextTimeZone;
    },
  };
}
