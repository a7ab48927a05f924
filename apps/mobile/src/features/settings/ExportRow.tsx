import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { ActivityIndicator } from "react-native";
import { useServices } from "../../components/appContexts";
import { ListRow } from "../../components/list/ListRow";
import { useToast } from "../../components/toast/ToastProvider";
import { buildExport } from "../../store/buildExport";
import { selectToday } from "../../store/clockSlice";
import { useAppStore } from "../../store/hooks";
import { useThemeColors } from "../../theme/useThemeColors";

export function ExportRow(): ReactNode {
  const store = useAppStore();
  const { muted } = useThemeColors();
  const { clock, fileSharer } = useServices();
  const { showToast } = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function exportData(): Promise<void> {
    setIsBusy(true);
    // Lets the busy state render before serialization blocks the thread.
    await new Promise(requestAnimationFrame);
    try {
      const state = store.getState();
      const content = JSON.stringify(buildExport(state, new Date(clock.getTime()).toISOString()));
      await fileSharer.shareJsonFile(`inchstone-${selectToday(state)}.json`, content);
    } catch {
      showToast({ message: "Couldn't export. Check your phone's free space and try again" });
    }
    setIsBusy(false);
  }

  return (
    <ListRow
      icon={Share}
      title="Export as JSON"
      subtitle={isBusy ? "Preparing your file…" : "Every goal, entry and task"}
      value={isBusy && <ActivityIndicator color={muted} />}
      onPress={isBusy ? undefined : exportData}
    />
  );
}
