import type { PlannedNotification, ReminderOwner } from "@inchstone/domain";
import type { Notifier, PermissionStatus } from "../../src/platform/services";
import { createEmitter } from "./createEmitter";

type NotifierCall =
  { method: "schedule"; items: PlannedNotification[] } | { method: "cancel"; ids: string[] };

export type FakeNotifier = Notifier & {
  calls: NotifierCall[];
  pending: PlannedNotification[];
  permission: PermissionStatus;
  /** The user's answer to the system prompt, which appears only while `permission` is undetermined. */
  permissionAnswer: PermissionStatus;
  requestCount: number;
  openSettingsCount: number;
  shouldFailScheduling: boolean;
  /** The tap that launched the app. The next subscriber receives it, once. */
  launchTap: ReminderOwner | null;
  emitTap(owner: ReminderOwner): void;
};

export function createFakeNotifier(): FakeNotifier {
  const taps = createEmitter<ReminderOwner>();

  function removePending(ids: string[]): void {
    notifier.pending = notifier.pending.filter(({ id }) => !ids.includes(id));
  }

  const notifier: FakeNotifier = {
    calls: [],
    pending: [],
    permission: "undetermined",
    permissionAnswer: "granted",
    requestCount: 0,
    openSettingsCount: 0,
    shouldFailScheduling: false,
    launchTap: null,
    emitTap: taps.emit,
    async schedule(items) {
      notifier.calls.push({ method: "schedule", items });
      if (notifier.shouldFailScheduling) throw new Error("Simulated scheduling failure");
      // The system replaces a pending notification that has the same id.
      removePending(items.map(({ id }) => id));
      notifier.pending.push(...items);
    },
    async cancel(ids) {
      notifier.calls.push({ method: "cancel", ids });
      removePending(ids);
    },
    listPendingIds: async () => notifier.pending.map(({ id }) => id),
    permissionStatus: async () => notifier.permission,
    async requestPermission() {
      notifier.requestCount += 1;
      if (notifier.permission === "undetermined") notifier.permission = notifier.permissionAnswer;
      return notifier.permission;
    },
    subscribeToTaps(listener) {
      const { launchTap } = notifier;
      notifier.launchTap = null;
      if (launchTap) listener(launchTap);
      return taps.subscribe(listener);
    },
    async openSystemSettings() {
      notifier.openSettingsCount += 1;
    },
  };
  return notifier;
}
