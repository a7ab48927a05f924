import type { PlannedNotification, ReminderOwner } from "@inchstone/domain";
import type { ComponentType } from "react";
import type { ApiClient } from "../api/apiTypes";

export type Unsubscribe = () => void;

export type Clock = {
  /** Milliseconds since the epoch. */
  getTime(): number;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
};

export type Locale = { languageTag: string; uses24HourClock: boolean };

/** The subset of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** `undetermined` means that the system prompt can still be shown. */
export type PermissionStatus = "granted" | "undetermined" | "denied";

export type Notifier = {
  schedule(items: PlannedNotification[]): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listPendingIds(): Promise<string[]>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (owner: ReminderOwner) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
};

export type TokenStore = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
};

export type FileSharer = {
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareJsonFile(fileName: string, content: string): Promise<void>;
};

export type NetworkMonitor = {
  /** Reports the current connectivity and then each change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type AppLifecycle = {
  subscribeToForeground(listener: () => void): Unsubscribe;
};

export type Haptics = {
  playImpact(): void;
  playSuccess(): void;
};

/** The picker is shown for as long as it is mounted. */
export type DateTimePickerProps = {
  mode: "date" | "time";
  title: string;
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  initialValue: string;
  /** When set, the picker has a button with this label that selects null. */
  clearLabel?: string;
  onSelect(value: string | null): void;
  onCancel(): void;
};

/** Everything that the app needs from outside JavaScript. An entry point supplies it. */
export type Services = {
  appVersion: string;
  clock: Clock;
  generateId(): string;
  getLocale(): Locale;
  storage: KeyValueStorage;
  notifier: Notifier;
  apiClient: ApiClient;
  tokenStore: TokenStore;
  fileSharer: FileSharer;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  haptics: Haptics;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
