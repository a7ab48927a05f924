import type { Notifier, PermissionStatus, Unsubscribe } from "../../src/platform/services";

const PERMISSION_KEY = "notificationPermission";

/** Keeps the list of pending notifications and delivers none. A granted permission is persisted. */
export function createInMemoryNotifier(options: { isInitiallyDenied: boolean }): Notifier {
  const pendingIds = new Set<string>();
  let isDenied = options.isInitiallyDenied;

  async function getPermissionStatus(): Promise<PermissionStatus> {
    if (isDenied) return "denied";
    return localStorage.getItem(PERMISSION_KEY) === "granted" ? "granted" : "undetermined";
  }

  return {
    async schedule(items): Promise<void> {
      for (const item of items) pendingIds.add(item.id);
    },
    async cancel(ids): Promise<void> {
      for (const id of ids) pendingIds.delete(id);
    },
    async listPendingIds(): Promise<string[]> {
      return [...pendingIds];
    },
    permissionStatus: getPermissionStatus,
    requestPermission(): Promise<PermissionStatus> {
      if (!isDenied) localStorage.setItem(PERMISSION_KEY, "granted");
      return getPermissionStatus();
    },
    /** Behaves as if the user had allowed notifications in the system settings. */
    async openSystemSettings(): Promise<void> {
      isDenied = false;
      localStorage.setItem(PERMISSION_KEY, "granted");
      // AppState reports this event as a return to the foreground.
      document.dispatchEvent(new Event("visibilitychange"));
    },
    /** A `notificationtap` event on the window, with the owner as its `detail`, acts as a tap. */
    subscribeToTaps(listener): Unsubscribe {
      const handleTap = (event: Event): void => listener((event as CustomEvent).detail);
      window.addEventListener("notificationtap", handleTap);
      return () => window.removeEventListener("notificationtap", handleTap);
    },
  };
}
