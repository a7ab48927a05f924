import type { AppLifecycle } from "../../src/platform/services";
import { createEmitter } from "./createEmitter";

export type FakeAppLifecycle = AppLifecycle & { emitForeground(): void };

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { subscribe, emit } = createEmitter();
  return { subscribeToForeground: subscribe, emitForeground: emit };
}
