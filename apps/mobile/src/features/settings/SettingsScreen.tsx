import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useServices } from "../../components/appContexts";
import { Switch } from "../../components/form/Switch";
import { Logo } from "../../components/Logo";
import { ListCard } from "../../components/list/ListCard";
import { ListRow } from "../../components/list/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { TabScreen } from "../../components/screen/TabScreen";
import { Text } from "../../components/Text";
import { useAppSelector } from "../../store/hooks";
import { selectPermission } from "../../store/reminders/permissionSlice";
import { selectTasksEnabled, updateSettings } from "../../store/settings";
import { AccountCard } from "../account/AccountCard";
import { ArchivedGoalsRow } from "../goals/list/ArchivedGoalsRow";
import { PermissionBanner } from "../reminders/PermissionBanner";
import { PermissionRow } from "../reminders/PermissionRow";
import { useSave } from "../useSave";
import { ExportRow } from "./ExportRow";
import { WeekStartRow } from "./WeekStartRow";

export function SettingsScreen(): ReactNode {
  const { appVersion } = useServices();
  const saveChange = useSave();
  const isTasksModeOn = useAppSelector(selectTasksEnabled);
  const permission = useAppSelector(selectPermission);
  return (
    <TabScreen title="Settings">
      <AccountCard />
      <SectionHeader title="Preferences" />
      <ListCard>
        <ListRow
          icon={ListChecks}
          title="Tasks"
          subtitle="Show to-dos beside your goals"
          control={
            <Switch
              label="Tasks"
              isOn={isTasksModeOn}
              onChange={(tasksEnabled) => saveChange(updateSettings({ tasksEnabled }))}
            />
          }
        />
        <WeekStartRow />
        <PermissionRow />
      </ListCard>
      {permission === "denied" && <PermissionBanner />}
      <SectionHeader title="Your data" />
      <ListCard>
        <ArchivedGoalsRow />
        <ExportRow />
      </ListCard>
      <View className="mt-6 items-center">
        <Logo size={40} />
        <Text variant="caption" tone="muted">
          Inchstone {appVersion}
        </Text>
      </View>
    </TabScreen>
  );
}
