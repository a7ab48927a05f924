import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudSync from "lucide-react-native/icons/cloud-sync";
import { useFormatter } from "../../components/appContexts";
import { joinDetails } from "../../format/joinDetails";
import { formatCount } from "../../format/units";
import { useAppSelector } from "../../store/hooks";
import { selectAccount } from "../../sync/accountState";
import { selectDirtyCount } from "../../sync/dirtyRecords";
import type { StatusTileProps } from "./StatusTile";
import { useSyncStatus } from "./SyncProvider";
import { useCurrentTime } from "./useCurrentTime";

const REFRESH_INTERVAL_MS = 15_000;

const FAILURE_EXPLANATIONS = {
  request: "Couldn't reach the server. Your changes are safe on this phone.",
  storage: "Couldn't use this phone's storage. Check that it has free space.",
};

type SyncSummary = {
  tile: StatusTileProps;
  /** One line, which Settings shows too. */
  headline: string;
  explanation: string;
  /** "2 minutes ago", or null before the first sync. */
  lastSyncAge: string | null;
  waitingCount: number;
};

function formatAge(milliseconds: number): string {
  const minutes = Math.floor(milliseconds / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return "Just now";
  if (hours < 1) return `${formatCount(minutes, "minute")} ago`;
  if (hours < 24) return `${formatCount(hours, "hour")} ago`;
  return `${formatCount(Math.floor(hours / 24), "day")} ago`;
}

/** The sync status of a signed-in user, in words. */
export function useSyncSummary(): SyncSummary {
  const { formatLargeCount } = useFormatter();
  const { phase, isOnline, failure, refusedCount } = useSyncStatus();
  const { lastSyncAt } = useAppSelector(selectAccount);
  const time = useCurrentTime(REFRESH_INTERVAL_MS);
  const waitingCount = Math.max(0, useAppSelector(selectDirtyCount) - refusedCount);
  const lastSyncAge = lastSyncAt && formatAge(time - Date.parse(lastSyncAt));

  function describeStatus(): Pick<SyncSummary, "tile" | "headline" | "explanation"> {
    if (!isOnline) {
      return {
        tile: { icon: CloudOff, tone: "neutral" },
        headline: joinDetails(
          "Offline",
          waitingCount > 0 && `${formatLargeCount(waitingCount, "change")} waiting`,
        ),
        explanation: "Everything is saved on this phone and will sync when you're back online.",
      };
    }
    if (failure && phase === "idle") {
      return {
        tile: { icon: CloudAlert, tone: "accent" },
        headline: "Sync failed · Retrying soon",
        explanation: FAILURE_EXPLANATIONS[failure],
      };
    }
    if (phase !== "idle" || waitingCount > 0 || !lastSyncAge) {
      return {
        tile: { icon: CloudSync, tone: "neutral" },
        headline: "Syncing…",
        explanation: "You can keep using Inchstone while this phone and your account catch up.",
      };
    }
    if (refusedCount > 0) {
      return {
        tile: { icon: CloudAlert, tone: "accent" },
        headline: `${formatLargeCount(refusedCount, "change")} couldn't be synced`,
        explanation: "What the server refused stays on this phone. Everything else is up to date.",
      };
    }
    return {
      tile: { icon: CloudCheck, tone: "success" },
      headline: `Synced ${lastSyncAge.toLowerCase()}`,
      explanation: "Your goals, entries and tasks are backed up and ready on your other devices.",
    };
  }

  return { ...describeStatus(), lastSyncAge, waitingCount };
}
