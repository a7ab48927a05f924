import type { Clock } from "../services";

export const clock: Clock = {
  getTime(): number {
    return Date.now();
  },
  getTimeZone(): string {
    // On Hermes only a new formatter reflects a change of the device's time zone; `Date` does not.
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  },
};
