import { useState } from "react";
import type { PullToRefresh } from "../../components/screen/TabScreen";
import { useAppSelector } from "../../store/hooks";
import { selectIsSignedIn } from "../../sync/accountState";
import { useManualSync } from "./useManualSync";

/** Undefined while signed out. It reads no sync status, so automatic syncs render nothing. */
export function usePullToRefresh(): PullToRefresh | undefined {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const runManualSync = useManualSync();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setIsRefreshing(true);
    await runManualSync();
    setIsRefreshing(false);
  }

  return isSignedIn ? { isRefreshing, onRefresh } : undefined;
}
