import type { Haptics } from "../../src/platform/services";

export type FakeHaptics = Haptics & { impactCount: number; successCount: number };

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    impactCount: 0,
    successCount: 0,
    playImpact() {
      haptics.impactCount += 1;
    },
    playSuccess() {
      haptics.successCount += 1;
    },
  };
  return haptics;
}
