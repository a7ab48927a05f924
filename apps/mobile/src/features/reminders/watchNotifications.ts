import type { Formatter } from "../../format/createFormatter";
import type { Services, Unsubscribe } from "../../platform/services";
import { createSerialQueue } from "../../store/createSerialQueue";
import { setPermission } from "../../store/reminders/permissionSlice";
import type { AppStore, RootState } from "../../store/storeTypes";
import { buildNotificationPlan } from "./buildNotificationPlan";

const PLAN_INPUTS: (keyof RootState)[] = ["data", "clock", "notificationPermission"];

/** Keeps the permission in the store, and the system's pending notifications, current. */
export function watchNotifications(
  store: AppStore,
  { notifier, clock, appLifecycle }: Pick<Services, "notifier" | "clock" | "appLifecycle">,
  formatter: Formatter,
): Unsubscribe {
  const enqueueOperation = createSerialQueue();
  let previousState = store.getState();
  /** Null while it is unknown what is pending: at start and after a failure. */
  let appliedPlanJson: string | null = null;

  async function applyPlan(): Promise<void> {
    if (store.getState().notificationPermission === null) return;
    const plan = buildNotificationPlan(store.getState(), clock.getTime(), formatter);
    const planJson = JSON.stringify(plan);
    if (planJson === appliedPlanJson) return;
    appliedPlanJson = null;
    await notifier.cancel(await notifier.listPendingIds());
    await notifier.schedule(plan);
    appliedPlanJson = planJson;
  }

  async function refreshPermission(): Promise<void> {
    store.dispatch(setPermission(await notifier.permissionStatus()));
    await applyPlan();
  }

  /** A failure is not the user's to handle: the next change or foreground tries again. */
  function runInBackground(operation: () => Promise<void>): void {
    void Promise.allSettled([enqueueOperation(operation)]);
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const state = store.getState();
    if (PLAN_INPUTS.some((key) => state[key] !== previousState[key])) runInBackground(applyPlan);
    previousState = state;
  });
  const unsubscribeFromForeground = appLifecycle.subscribeToForeground(() =>
    runInBackground(refreshPermission),
  );
  runInBackground(refreshPermission);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
