import { addDays } from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import Calendar from "lucide-react-native/icons/calendar";
import Flag from "lucide-react-native/icons/flag";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useFormatter } from "../../../components/appContexts";
import { DateRow } from "../../../components/form/DateRow";
import { ListCard } from "../../../components/list/ListCard";
import { ListRow } from "../../../components/list/ListRow";
import { describeSchedule } from "../../../format/scheduleText";
import { selectToday } from "../../../store/clockSlice";
import { useAppSelector } from "../../../store/hooks";
import { selectWeekStart } from "../../../store/settings";
import type { GoalForm } from "./goalForm";

const DEFAULT_DURATION_DAYS = 30;

export function ScheduleFields({ form: { control } }: { form: GoalForm }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const [goalId, rule, color] = useWatch({ control, name: ["id", "rule", "color"] });
  const start = useController({ control, name: "startDate", rules: { deps: "endDate" } });
  const end = useController({ control, name: "endDate" });
  const [startDate, endDate] = [start.field.value, end.field.value];
  return (
    <ListCard>
      <ListRow
        icon={Repeat}
        title="Schedule"
        value={describeSchedule(formatter, rule, weekStart).label}
        onPress={() =>
          navigation.navigate("SchedulePicker", { goalId, rule, color, startDate, endDate })
        }
      />
      <DateRow
        icon={Calendar}
        title="Starts"
        date={startDate}
        defaultDate={today}
        onChange={start.field.onChange}
      />
      <DateRow
        icon={Flag}
        title="Ends"
        date={endDate}
        defaultDate={addDays(today, DEFAULT_DURATION_DAYS - 1)}
        emptyLabel="Never"
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </ListCard>
  );
}
