import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { ListRow } from "../../components/list/ListRow";
import type { PermissionStatus } from "../../platform/services";
import { useNotificationPermission } from "./useNotificationPermission";

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: "Allowed",
  undetermined: "Not set up",
  denied: "Not allowed",
};

export function PermissionRow(): ReactNode {
  const { permission, managePermission } = useNotificationPermission();
  return (
    <ListRow
      icon={Bell}
      title="Reminders"
      value={permission && STATUS_LABELS[permission]}
      onPress={managePermission}
    />
  );
}
