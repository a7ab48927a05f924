import { Logger } from "@nestjs/common";
import { afterEach, beforeEach, vi } from "vitest";

beforeEach(() => {
  Logger.overrideLogger(false);
  // Date stands still until a test calls advanceClock. Timers stay real.
  vi.useFakeTimers({ toFake: ["Date"] });
});

afterEach(() => {
  vi.useRealTimers();
});
