import type { WeekStart } from "@inchstone/domain";
import Calendar from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SegmentedControl } from "../../components/form/SegmentedControl";
import { ListRow } from "../../components/list/ListRow";
import { selectGoalSummaries } from "../../store/goals/goalSelectors";
import { useAppSelector, useAppStore } from "../../store/hooks";
import { selectWeekStart, updateSettings } from "../../store/settings";
import { useStreakDropConfirmation } from "../goals/useStreakDropConfirmation";
import { useSave } from "../useSave";

const LABEL = "Week starts on";

const OPTIONS: { value: WeekStart; label: string }[] = [
  { value: 0, label: "Sunday" },
  { value: 1, label: "Monday" },
];

export function WeekStartRow(): ReactNode {
  const store = useAppStore();
  const saveChange = useSave();
  const confirmStreakDrop = useStreakDropConfirmation();
  const currentWeekStart = useAppSelector(selectWeekStart);

  async function changeWeekStart(weekStart: WeekStart): Promise<void> {
    if (weekStart === currentWeekStart) return;
    const changes = selectGoalSummaries(store.getState()).map((before) => ({
      before,
      after: { ...before, weekStart },
    }));
    if (await confirmStreakDrop(changes)) await saveChange(updateSettings({ weekStart }));
  }

  return (
    <ListRow
      icon={Calendar}
      title={LABEL}
      control={
        // Without a width, Yoga lets the segments grow over the whole row.
        <View className="w-40">
          <SegmentedControl
            label={LABEL}
            options={OPTIONS}
            value={currentWeekStart}
            onChange={changeWeekStart}
          />
        </View>
      }
    />
  );
}
