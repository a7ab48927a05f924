import type { WeekStart } from "@inchstone/domain";
import Calendar from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { SegmentedControl } from "../../components/form/SegmentedControl";
import { ListRow } from "../../components/list/ListRow";
import { selectGoalSummaries } from "../../store/goals/goalSelectors";
import { useAppSelector, useAppStore } from "../../store/hooks";
import { selectWeekStart, updateSettings } from "../../store/settings";
import { useStreakDropConfirmation } from "../goals/useStreakDropConfirmation";
import { useSave } from "../useSave";

const LABEL = "Week starts on";

/** In a narrower window, or with larger text, the control is shown below the title. */
const SINGLE_LINE_MIN_WIDTH = 350;

const OPTIONS: { value: WeekStart; label: string }[] = [
  { value: 0, label: "Sunday" },
  { value: 1, label: "Monday" },
];

export function WeekStartRow(): ReactNode {
  const store = useAppStore();
  const saveChange = useSave();
  const confirmStreakDrop = useStreakDropConfirmation();
  const currentWeekStart = useAppSelector(selectWeekStart);
  const { width, fontScale } = useWindowDimensions();

  async function changeWeekStart(weekStart: WeekStart): Promise<void> {
    if (weekStart === currentWeekStart) return;
    const changes = selectGoalSummaries(store.getState()).map((before) => ({
      before,
      after: { ...before, weekStart },
    }));
    if (await confirmStreakDrop(changes)) await saveChange(updateSettings({ weekStart }));
  }

  const control = (
    <SegmentedControl
      label={LABEL}
      options={OPTIONS}
      value={currentWeekStart}
      onChange={changeWeekStart}
    />
  );
  if (width / fontScale < SINGLE_LINE_MIN_WIDTH) {
    return (
      <View>
        <ListRow icon={Calendar} title={LABEL} />
        <View className="-mt-1 pr-4 pb-3 pl-12">{control}</View>
      </View>
    );
  }
  // Without a width, Yoga lets the segments grow over the whole row.
  return (
    <ListRow icon={Calendar} title={LABEL} control={<View className="w-40">{control}</View>} />
  );
}
