import type { PullToRefresh } from "../../components/screen/TabScreen";

export function usePullToRefresh(): PullToRefresh | undefined {
  return undefined;
}
