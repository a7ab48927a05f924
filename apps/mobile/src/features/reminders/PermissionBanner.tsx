import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { Banner } from "../../components/Banner";
import { useNotificationPermission } from "./useNotificationPermission";

/** Renders nothing while notifications are allowed. */
export function PermissionBanner(): ReactNode {
  const { permission, managePermission } = useNotificationPermission();
  if (permission === null || permission === "granted") return null;
  return (
    <Banner
      icon={BellOff}
      message="Notifications are off, so reminders can't reach you."
      action={{
        label: permission === "denied" ? "Open settings" : "Allow",
        onPress: managePermission,
      }}
    />
  );
}
