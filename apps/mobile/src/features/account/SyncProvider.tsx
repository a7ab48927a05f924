import { createContext, type ReactNode, useEffect, useState, useSyncExternalStore } from "react";
import { useServices } from "../../components/appContexts";
import { useRequiredContext } from "../../components/useRequiredContext";
import { useAppStore } from "../../store/hooks";
import { createSyncEngine, type SyncEngine } from "../../sync/createSyncEngine";
import type { SyncStatus } from "../../sync/syncStatus";

const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, "SyncEngineContext");
}

export function useSyncStatus(): SyncStatus {
  const { statusStore } = useSyncEngine();
  return useSyncExternalStore(statusStore.subscribe, statusStore.getState);
}

export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  const services = useServices();
  const [engine] = useState(() => createSyncEngine(store, services));
  useEffect(() => engine.startEngine(), [engine]);
  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
