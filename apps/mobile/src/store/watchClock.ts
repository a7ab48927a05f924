import { MILLISECONDS_PER_MINUTE } from "@inchstone/domain";
import type { Services, Unsubscribe } from "../platform/services";
import { completeEndedGoals } from "./goals/goalThunks";
import type { AppStore } from "./storeTypes";

/**
 * Keeps today, the time zone and goal statuses current: now, on return to the foreground, and at
 * each full minute, because no event reports midnight or a time zone change.
 */
export function watchClock(
  store: AppStore,
  { clock, appLifecycle }: Pick<Services, "clock" | "appLifecycle">,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkClock(): void {
    // Every commit refreshes the clock. A failed write is retried by the next check.
    void Promise.allSettled([store.dispatch(completeEndedGoals())]);
    clearTimeout(timer);
    timer = setTimeout(
      checkClock,
      MILLISECONDS_PER_MINUTE - (clock.getTime() % MILLISECONDS_PER_MINUTE),
    );
  }

  checkClock();
  const unsubscribe = appLifecycle.subscribeToForeground(checkClock);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
