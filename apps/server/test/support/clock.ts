import { vi } from "vitest";

export function advanceClock({ days = 0, minutes = 0, seconds = 0 }) {
  vi.setSystemTime(Date.now() + ((days * 24 * 60 + minutes) * 60 + seconds) * 1000);
}
